import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { translate } from '../../i18n/translate';
import { useColors } from '../../theme/ThemeScope';
import { sizes, spacing } from '../../theme/tokens';
import type { PhotoOpacity } from './usePhotoOpacity';

const MAX_OPACITY = 100;
const ACCESSIBILITY_STEP = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function OpacitySlider({ value, setValue, saveValue }: PhotoOpacity): ReactElement {
    const colors = useColors();

    function stepValue({ nativeEvent }: AccessibilityActionEvent): void {
        const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
        saveValue(Math.min(MAX_OPACITY, Math.max(0, value + step)));
    }

    // The wrapper is the accessibility element, because the library gives its UISlider no label.
    // iOS derives the adjustable trait from `accessibilityRole` only, not from `role='slider'`.
    return (
        <View
            accessible
            accessibilityRole='adjustable'
            aria-label={translate('images.photo.opacity')}
            aria-valuemin={0}
            aria-valuemax={MAX_OPACITY}
            aria-valuenow={value}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={stepValue}
        >
            <View aria-hidden style={styles.row}>
                <AppText variant='smallStrong'>{translate('images.photo.blend')}</AppText>
                <Slider
                    testID='opacity-slider'
                    maximumValue={MAX_OPACITY}
                    step={1}
                    tapToSeek
                    value={value}
                    onValueChange={setValue}
                    onSlidingComplete={saveValue}
                    minimumTrackTintColor={colors.accentText}
                    maximumTrackTintColor={colors.track}
                    thumbTintColor={colors.accentText}
                    style={styles.slider}
                />
                <AppText variant='smallStrong' color='textSecondary' style={styles.percentage}>
                    {translate('images.photo.percent', { value })}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingBottom: spacing.xs,
    },
    slider: { flex: 1, height: sizes.touchTarget },
    percentage: { minWidth: 40, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
