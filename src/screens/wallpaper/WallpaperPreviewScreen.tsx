import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardScope } from '../../components/layout/CardScope';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useCardScene } from '../../components/scene/useCardScene';
import { useScenePhoto } from '../../components/scene/useScenePhoto';
import { isDarkPalette } from '../../domain/color';
import { getTheme, type Theme } from '../../domain/themes';
import type { CardDocument } from '../../domain/types';
import { translate } from '../../i18n/translate';
import type { ScreenProps } from '../../navigation/types';
import { getCoverScale } from '../../scene/imageSize';
import { ThemeScope } from '../../theme/ThemeScope';
import { spacing } from '../../theme/tokens';
import { LockScreenPreview } from './LockScreenPreview';

/** The wallpaper at its real size, cropped to the window as the system crops it. */
export function WallpaperPreviewScreen({ route }: ScreenProps<'WallpaperPreview'>): ReactElement {
    const { cardId, themeId } = route.params;
    return (
        <CardScope cardId={cardId}>
            {(document) => <FullSizePreview document={document} theme={getTheme(themeId)} />}
        </CardScope>
    );
}

function FullSizePreview({ document, theme }: { document: CardDocument; theme: Theme }): ReactElement {
    const frame = useSafeAreaFrame();
    const insets = useSafeAreaInsets();
    const scene = useCardScene(document, 'wallpaper', theme.id);
    const photo = useScenePhoto(scene);
    return (
        <ThemeScope theme={theme}>
            <View style={styles.screen}>
                <StatusBar style={isDarkPalette(theme.palette) ? 'light' : 'dark'} />
                <View accessible role='img' aria-label={translate('images.wallpaper.preview', { theme: theme.name })}>
                    <LockScreenPreview scene={scene} photo={photo} width={scene.width * getCoverScale(scene, frame)} />
                </View>
                <View style={[styles.header, { top: Math.max(insets.top + spacing.xs, spacing.md) }]}>
                    <ScreenHeader />
                </View>
            </View>
        </ThemeScope>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    header: { position: 'absolute', left: spacing.lg },
});
