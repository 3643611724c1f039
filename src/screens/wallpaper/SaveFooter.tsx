import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { ProBadge } from '../../components/atoms/ProBadge';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import type { CardDocument } from '../../domain/types';
import { useServices } from '../../hooks/appContext';
import { useUpgradeContinuation } from '../../hooks/useUpgradeContinuation';
import { translate } from '../../i18n/translate';
import { spacing } from '../../theme/tokens';
import type { ThemeChoice } from './useThemeChoice';
import { useWallpaperSave } from './useWallpaperSave';

interface SaveFooterProps extends Pick<ThemeChoice, 'theme' | 'isPreview'> {
    document: CardDocument;
}

/** The Save button, under the reason why it needs Pro or did not work. */
export function SaveFooter({ document, theme, isPreview }: SaveFooterProps): ReactElement {
    const { links, system } = useServices();
    const { status, saveWallpaper } = useWallpaperSave(document);
    const upgradeThenSave = useUpgradeContinuation(saveWallpaper);

    function openSettings(): void {
        links.openSettings().catch((error: unknown) => system.logError('Opening the system settings failed', error));
    }

    return (
        <View style={styles.footer}>
            {status === 'permissionDenied' && (
                <Notice
                    tone='error'
                    title={translate('images.wallpaper.denied.title')}
                    message={translate('images.wallpaper.denied.message')}
                    action={{ label: translate('images.wallpaper.denied.action'), onPress: openSettings }}
                />
            )}
            {status === 'failed' && (
                <Notice
                    tone='error'
                    title={translate('images.wallpaper.failed.title')}
                    message={translate('images.wallpaper.failed.message')}
                />
            )}
            {isPreview && (
                <View style={styles.previewNote}>
                    <ProBadge />
                    <AppText variant='caption' style={styles.previewText}>
                        {translate(theme.pro ? 'images.wallpaper.proPreview' : 'images.wallpaper.readOnlyPreview', {
                            theme: theme.name,
                        })}
                    </AppText>
                </View>
            )}
            <Button
                icon={Download}
                label={translate('images.wallpaper.save')}
                isBusy={status === 'saving'}
                onPress={isPreview ? upgradeThenSave : () => void saveWallpaper()}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { gap: spacing.sm },
    previewNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
    previewText: { flexShrink: 1 },
});
