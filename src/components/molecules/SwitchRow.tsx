import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '../../theme/ThemeScope';
import { radii } from '../../theme/tokens';
import { Row, type RowProps } from './Row';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'isDisabled'> {
    value: boolean;
    onChange(value: boolean): void;
}

/** A row that is a switch as a whole, so its entire width is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
    const colors = useColors();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
    }));
    const track = (
        <View style={[styles.track, { backgroundColor: value ? colors.accent : colors.track }]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
    );
    return <Row {...rowProps} role='switch' aria-checked={value} onPress={() => onChange(!value)} accessory={track} />;
}

const styles = StyleSheet.create({
    track: { width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING, padding: TRACK_PADDING, borderRadius: radii.pill },
    thumb: {
        width: THUMB_SIZE,
        height: THUMB_SIZE,
        borderRadius: radii.pill,
        backgroundColor: '#FFFFFF',
        boxShadow: '0 1px 3px #00000040',
    },
});
