import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/atoms/AppText';
import { CircleButton } from '../../src/components/molecules/CircleButton';
import { getGridCells } from '../../src/domain/grid';
import type { CardDocument } from '../../src/domain/types';
import { useIsAllowed } from '../../src/hooks/usePlanAccess';
import { translate } from '../../src/i18n/translate';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import { FillShortcuts } from '../../src/screens/goals/FillShortcuts';
import { useSyncStatus } from '../../src/screens/sync/useSyncStatus';
import { spacing, typography } from '../../src/theme/tokens';
import { useDesktopShell } from '../desktopContext';
import { SetWallpaperButton, WallpaperProblemNotice } from './WallpaperControls';

export function PopoverFooter({ document }: { document: CardDocument }): ReactElement {
    const cardId = document.card.id;
    const navigation = useAppNavigation();
    const isEditable = useIsAllowed({ type: 'editCard', cardId });
    const isBlank = getGridCells(document).every((cell) => cell.isFree || cell.isEmpty);
    // The caption has a clock, which must not run while the popover is closed.
    const isOpen = useStore(useDesktopShell().popover.state, (state) => state.isOpen);
    return (
        <View style={styles.footer}>
            <WallpaperProblemNotice />
            {isBlank && isEditable ? (
                <FillShortcuts document={document} />
            ) : (
                <View style={styles.actions}>
                    <SetWallpaperButton style={styles.wallpaperButton} />
                    <CircleButton
                        icon={Palette}
                        label={translate('desktop.wallpaper.style')}
                        onPress={() => navigation.navigate('Wallpaper', { cardId })}
                    />
                </View>
            )}
            <View style={styles.caption}>{isOpen && <FooterCaption />}</View>
        </View>
    );
}

function FooterCaption(): ReactElement {
    const navigation = useAppNavigation();
    const { isAllowed, isEnabled, hasSynced, problem, statusLine } = useSyncStatus();
    // Pro can arrive through the iCloud container without any action, but sync starts only when the user asks.
    const canStartSync = isAllowed && !hasSynced;
    if (!isEnabled && !canStartSync) {
        return (
            <AppText variant='caption' color='textSecondary' isCentered>
                {translate('desktop.hint')}
            </AppText>
        );
    }
    const status = isEnabled ? statusLine : translate('desktop.syncInvitation');
    return (
        <Pressable role='button' onPress={() => navigation.navigate('Sync')}>
            <AppText variant='caption' color={problem ? 'danger' : 'textSecondary'} isCentered>
                {problem ? translate(`sync.problems.${problem.name}.title`) : status}
            </AppText>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.sm },
    actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    wallpaperButton: { flex: 1 },
    caption: { minHeight: typography.caption.lineHeight },
});
