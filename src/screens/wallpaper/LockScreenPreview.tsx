import Camera from 'lucide-react-native/icons/camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { SceneView } from '../../components/scene/SceneView';
import type { ScenePhotoState } from '../../components/scene/useScenePhoto';
import { useAppState } from '../../hooks/appContext';
import { formatDate } from '../../i18n/formatDate';
import { translate } from '../../i18n/translate';
import { isTabletScreen } from '../../scene/cardLayout';
import type { Scene } from '../../scene/types';
import { usePalette } from '../../theme/ThemeScope';
import { radii } from '../../theme/tokens';

/** The overlay's measurements are in points on a screen of this height. */
const REFERENCE_HEIGHT = 852;
const BUTTON_ICONS = [Flashlight, Camera];

interface LockScreenPreviewProps {
    scene: Scene;
    photo: ScenePhotoState;
    width: number;
}

/** A wallpaper under an imitation of the system's clock and buttons, which are not part of the saved image. */
export function LockScreenPreview({ scene, photo, width }: LockScreenPreviewProps): ReactElement {
    const palette = usePalette();
    const date = useAppState((state) => formatDate(state.today, 'weekdayMonthDay', state.locale));
    const unit = ((width / scene.width) * scene.height) / REFERENCE_HEIGHT;
    const clockStyle = [
        styles.clockText,
        { color: palette.text },
        photo.photoUri !== null && { textShadowColor: palette.bg, textShadowRadius: 10 * unit },
    ];
    const buttonSize = { width: 50 * unit, height: 50 * unit };
    return (
        <View aria-hidden style={styles.preview}>
            <SceneView scene={scene} width={width} photoUri={photo.photoUri} onPhotoError={photo.onPhotoError} />
            <View style={[styles.overlay, { top: 80 * unit }]}>
                <Text allowFontScaling={false} style={[clockStyle, { fontSize: 19 * unit, lineHeight: 26 * unit }]}>
                    {date}
                </Text>
                <Text allowFontScaling={false} style={[clockStyle, { fontSize: 88 * unit, lineHeight: 104 * unit }]}>
                    {translate('images.wallpaper.sampleTime')}
                </Text>
            </View>
            {!isTabletScreen(scene) && (
                <View style={[styles.overlay, styles.buttons, { bottom: 50 * unit, paddingHorizontal: 46 * unit }]}>
                    {BUTTON_ICONS.map((Icon, index) => (
                        <View key={index} style={[styles.button, buttonSize]}>
                            <Icon size={22 * unit} color='#FFFFFF' />
                        </View>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    preview: { pointerEvents: 'none' },
    overlay: { position: 'absolute', left: 0, right: 0 },
    clockText: { fontFamily: 'Inter-SemiBold', textAlign: 'center', opacity: 0.92 },
    buttons: { flexDirection: 'row', justifyContent: 'space-between' },
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: '#00000059' },
});
