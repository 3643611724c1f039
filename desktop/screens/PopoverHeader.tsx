import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardTitle } from '../../src/components/atoms/CardTitle';
import { ScalePressable } from '../../src/components/atoms/ScalePressable';
import { CircleButton } from '../../src/components/molecules/CircleButton';
import { getGridCells } from '../../src/domain/grid';
import type { CardDocument } from '../../src/domain/types';
import { useActionMenu } from '../../src/hooks/useActionMenu';
import { useIsAllowed } from '../../src/hooks/usePlanAccess';
import { translate } from '../../src/i18n/translate';
import { useCardMenuActions } from '../../src/screens/card/useCardMenuActions';
import { useColors } from '../../src/theme/ThemeScope';
import { sizes, spacing } from '../../src/theme/tokens';
import type { DesktopNavigation } from '../desktopRoutes';

export function PopoverHeader({ document }: { document: CardDocument }): ReactElement {
    const { id: cardId, title } = document.card;
    const navigation = useNavigation<DesktopNavigation>();
    const colors = useColors();
    const showMenu = useActionMenu();
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const hasEmptyCells = getGridCells(document).some((cell) => cell.isEmpty);
    const fillActions = [
        { label: translate('goals.paste.title'), onPress: () => navigation.navigate('PasteList', { cardId }) },
        { label: translate('goals.ideas.title'), onPress: () => navigation.navigate('Ideas', { cardId }) },
    ];
    const actions = [
        ...(isEditable && hasEmptyCells ? fillActions : []),
        { label: translate('desktop.menu.saveImage'), onPress: () => navigation.navigate('Share', { cardId }) },
        ...useCardMenuActions(document.card),
    ];
    return (
        <View style={styles.header}>
            <ScalePressable
                aria-label={translate('desktop.switcher.open', { title })}
                onPress={() => navigation.navigate('CardSwitcher')}
                style={styles.switcher}
            >
                <CardTitle title={title} variant='heading' numberOfLines={1} />
                <View>
                    <ChevronDown size={sizes.icon} color={colors.textSecondary} />
                </View>
            </ScalePressable>
            <CircleButton
                icon={Ellipsis}
                variant='plain'
                label={translate('card.menu.open')}
                onPress={() => showMenu({ actions })}
            />
            <CircleButton
                icon={Settings}
                variant='plain'
                label={translate('card.settings.title')}
                onPress={() => navigation.navigate('Settings')}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The negative margin aligns the last icon, rather than its padding, with the grid.
    header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
    switcher: {
        flexShrink: 1,
        minHeight: sizes.touchTarget,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        marginRight: 'auto',
        borderRadius: spacing.sm,
    },
});
