import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    type SharedValue,
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withTiming,
} from 'react-native-reanimated';

import { useColors } from '../theme/ThemeScope';

const FLIGHT_DURATION_MS = 2000;
const FALL_DISTANCE = 420;
/** Successive multiples of the golden angle spread the pieces evenly without a random source. */
const GOLDEN_ANGLE = 2.399963;

interface ConfettiBurstProps {
    pieceCount: number;
    delayMs: number;
}

/** Throws pieces outwards from the centre of its parent. */
export function ConfettiBurst({ pieceCount, delayMs }: ConfettiBurstProps): ReactElement {
    const { accent, highlight, text } = useColors();
    const pieceColors = [accent, highlight, text, '#63E6B9', '#62CBFF'];
    const time = useSharedValue(0);
    useEffect(() => {
        time.set(withDelay(delayMs, withTiming(1, { duration: FLIGHT_DURATION_MS, easing: Easing.linear })));
    }, [delayMs, time]);

    return (
        <View aria-hidden style={styles.origin}>
            {Array.from({ length: pieceCount }, (_, index) => (
                <ConfettiPiece
                    key={index}
                    angle={index * GOLDEN_ANGLE}
                    distance={90 + (170 * index) / pieceCount}
                    color={pieceColors[index % pieceColors.length]}
                    time={time}
                />
            ))}
        </View>
    );
}

interface ConfettiPieceProps {
    angle: number;
    distance: number;
    color: string | undefined;
    time: SharedValue<number>;
}

function ConfettiPiece({ angle, distance, color, time }: ConfettiPieceProps): ReactElement {
    const flightStyle = useAnimatedStyle(() => {
        const elapsed = time.get();
        const radius = distance * (1 - (1 - elapsed) ** 5);
        return {
            opacity: Math.min(1, elapsed * 30, (1 - elapsed) * 4),
            transform: [
                { translateX: Math.cos(angle) * radius },
                { translateY: Math.sin(angle) * radius * 0.7 + FALL_DISTANCE * elapsed ** 2 },
                { rotate: `${angle + elapsed * 12 * Math.cos(angle)}rad` },
            ],
        };
    });
    return <Animated.View style={[styles.piece, { backgroundColor: color }, flightStyle]} />;
}

const styles = StyleSheet.create({
    origin: { position: 'absolute', left: '50%', top: '50%' },
    piece: { position: 'absolute', width: 13, height: 7, borderRadius: 4 },
});
