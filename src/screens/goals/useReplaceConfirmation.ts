import type { Card } from '../../domain/types';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBackupExport } from '../backup/useBackupExport';

/** Returns a function that asks before `card` is replaced. `startCard` runs on confirmation or after an upgrade. */
export function useReplaceConfirmation(card: Card, startCard: () => void): () => void {
    const navigation = useAppNavigation();
    const showMenu = useActionMenu();
    const exportBackup = useBackupExport();
    const upgradeThenStartCard = useUpgradeContinuation(startCard);

    return () =>
        showMenu({
            title: translate('goals.next.replace.title', { title: card.title }),
            message: translate('goals.next.replace.message'),
            actions: [
                {
                    label: translate('goals.next.replace.share'),
                    onPress: () => navigation.navigate('Share', { cardId: card.id }),
                },
                { label: translate('goals.next.replace.export'), onPress: () => void exportBackup() },
                { label: translate('goals.next.replace.upgrade'), onPress: upgradeThenStartCard },
                { label: translate('goals.next.replace.confirm'), isDestructive: true, onPress: startCard },
            ],
        });
}
