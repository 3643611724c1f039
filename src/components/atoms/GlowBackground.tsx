import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { GLOW_OPACITY } from '../../theme/colors';
import { useColors } from '../../theme/ThemeScope';

export const GlowBackground = memo(function GlowBackground(): ReactElement {
    const colors = useColors();
    const { width, height } = useSafeAreaFrame();
    const id = useId();
    const glows = [
        { id: `${id}top`, x: 0, y: 0, color: colors.accent, opacity: GLOW_OPACITY },
        { id: `${id}bottom`, x: width, y: height, color: colors.surface, opacity: 0.75 },
    ];
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.container, { backgroundColor: colors.background }]}>
            <Svg width={width} height={height}>
                <Defs>
                    {glows.map(({ id, x, y, color, opacity }) => (
                        <RadialGradient key={id} id={id} gradientUnits='userSpaceOnUse' cx={x} cy={y} r={height / 2}>
                            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
                            <Stop offset={1} stopColor={color} stopOpacity={0} />
                        </RadialGradient>
                    ))}
                </Defs>
                {glows.map(({ id }) => (
                    <Rect key={id} width={width} height={height} fill={`url(#${id})`} />
                ))}
            </Svg>
        </View>
    );
});

const styles = StyleSheet.create({
    container: { pointerEvents: 'none', overflow: 'hidden' },
});
