import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/molecules/Chip';
import type { CardDocument } from '../../domain/types';
import { useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme/tokens';

export function FillShortcuts({ document }: { document: CardDocument }): ReactElement {
    const navigation = useAppNavigation();
    const { dismissToast } = useAppStore();

    function openSheet(routeName: 'PasteList' | 'Ideas'): void {
        dismissToast();
        navigation.navigate(routeName, { cardId: document.card.id });
    }

    return (
        <View style={styles.row}>
            <Chip icon={ClipboardList} label={translate('goals.paste.title')} onPress={() => openSheet('PasteList')} />
            <Chip icon={Lightbulb} label={translate('goals.ideas.title')} onPress={() => openSheet('Ideas')} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
