import type { Card } from '../../domain/types';
import { useActionMenu } from '../../hooks/useActionMenu';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBackupExport } from '../backup/useBackupExport';

/** Returns a function that asks before `card` is replaced. Only the destructive action calls `onConfirm`. */
export function useReplaceConfirmation(card: Card): (onConfirm: () => void) => void {
    const navigation = useAppNavigation();
    const showMenu = useActionMenu();
    const exportBackup = useBackupExport();

    return (onConfirm) =>
        showMenu({
            title: translate('goals.next.replace.title', { title: card.title }),
            message: translate('goals.next.replace.message'),
            actions: [
                {
                    label: translate('goals.next.replace.share'),
                    onPress: () => navigation.navigate('Share', { cardId: card.id }),
                },
                { label: translate('goals.next.replace.export'), onPress: () => void exportBackup() },
                { label: translate('goals.next.replace.upgrade'), onPress: () => navigation.navigate('Upgrade') },
                { label: translate('goals.next.replace.confirm'), isDestructive: true, onPress: onConfirm },
            ],
        });
}
