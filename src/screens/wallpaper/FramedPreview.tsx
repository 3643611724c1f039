import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '../../components/atoms/ScalePressable';
import type { ScenePhotoState } from '../../components/scene/useScenePhoto';
import { addAlpha } from '../../domain/color';
import { translate } from '../../i18n/translate';
import { useContentLayout } from '../../responsive/useContentLayout';
import { isTabletScreen } from '../../scene/cardLayout';
import type { Scene } from '../../scene/types';
import { useColors } from '../../theme/ThemeScope';
import { radii } from '../../theme/tokens';
import { LockScreenPreview } from './LockScreenPreview';

const BEZEL_WIDTH = 5;
/** The height of everything else on the Wallpaper screen. */
const CONTROLS_HEIGHT = 476;
const MIN_HEIGHT_RATIO = 0.42;
const MAX_HEIGHT_RATIO = 0.52;

interface FramedPreviewProps {
    scene: Scene;
    photo: ScenePhotoState;
    themeName: string;
    onPress(): void;
}

/** The Lock Screen preview in the outline of a device, as large as the controls below it allow. */
export function FramedPreview({ scene, photo, themeName, onPress }: FramedPreviewProps): ReactElement {
    const colors = useColors();
    const { contentWidth, windowHeight } = useContentLayout();
    const freeHeightRatio = 1 - CONTROLS_HEIGHT / windowHeight;
    const height = windowHeight * Math.min(MAX_HEIGHT_RATIO, Math.max(MIN_HEIGHT_RATIO, freeHeightRatio));
    const width = Math.min(contentWidth - 2 * BEZEL_WIDTH, (height * scene.width) / scene.height);
    const screenRadius = width * (isTabletScreen(scene) ? 0.04 : 0.14);
    const boxShadow = `0 0 0 1px ${colors.track}, 0 8px 32px ${addAlpha(colors.accent, 0.22)}`;
    return (
        <ScalePressable
            aria-label={translate('images.wallpaper.preview', { theme: themeName })}
            accessibilityHint={translate('images.wallpaper.previewHint')}
            onPress={onPress}
            style={[styles.bezel, { borderRadius: screenRadius + BEZEL_WIDTH, boxShadow }]}
        >
            <View style={[styles.screen, { borderRadius: screenRadius }]}>
                <LockScreenPreview scene={scene} photo={photo} width={width} />
            </View>
            <View style={[styles.expandBadge, { backgroundColor: colors.surface, borderColor: colors.border }]}>
                <Maximize2 size={14} color={colors.text} />
            </View>
        </ScalePressable>
    );
}

const styles = StyleSheet.create({
    bezel: { alignSelf: 'center', padding: BEZEL_WIDTH, backgroundColor: '#050508' },
    screen: { overflow: 'hidden' },
    expandBadge: {
        position: 'absolute',
        right: -10,
        top: -4,
        width: 30,
        height: 30,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        borderWidth: 1,
    },
});
