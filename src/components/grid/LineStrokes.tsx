import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useReducedMotion } from 'react-native-reanimated';
import Svg, { Line as SvgLine } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { LINE_DURATION_MS } from '../../animations/durations';
import { useRevealProgress } from '../../animations/useRevealProgress';
import { getLines, type Line } from '../../domain/progress';
import { getLineEndPoints, type GridGeometry } from '../../scene/gridGeometry';
import { usePalette } from '../../theme/ThemeScope';

const AnimatedLine = Animated.createAnimatedComponent(SvgLine);

interface LineStrokesProps {
    geometry: GridGeometry;
    completeLineIds: readonly string[];
}

/** The strokes behind the squares of complete lines. A new one is drawn from end to end. */
export const LineStrokes = memo(function LineStrokes({ geometry, completeLineIds }: LineStrokesProps): ReactElement {
    const lines = useMemo(() => getLines(geometry.size), [geometry.size]);
    return (
        <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg width={geometry.gridWidth} height={geometry.gridWidth}>
                {lines.map((line) => (
                    <LineStroke
                        key={line.id}
                        line={line}
                        geometry={geometry}
                        isComplete={completeLineIds.includes(line.id)}
                    />
                ))}
            </Svg>
        </View>
    );
}, arePropsEqual);

function arePropsEqual(previous: LineStrokesProps, next: LineStrokesProps): boolean {
    return previous.geometry === next.geometry && shallow(previous.completeLineIds, next.completeLineIds);
}

interface LineStrokeProps {
    line: Line;
    geometry: GridGeometry;
    isComplete: boolean;
}

const LineStroke = memo(function LineStroke({ line, geometry, isComplete }: LineStrokeProps): ReactElement | null {
    const palette = usePalette();
    const isMotionReduced = useReducedMotion();
    const progress = useRevealProgress(isComplete, LINE_DURATION_MS);
    const { start, end } = useMemo(() => getLineEndPoints(geometry, line), [geometry, line]);
    const animatedProps = useAnimatedProps(() => {
        const length = isMotionReduced ? 1 : progress.get();
        return {
            x2: start.x + (end.x - start.x) * length,
            y2: start.y + (end.y - start.y) * length,
            strokeOpacity: isMotionReduced ? progress.get() : 1,
        };
    });
    if (!isComplete) return null;
    return (
        <AnimatedLine
            testID={`line-${line.id}`}
            x1={start.x}
            y1={start.y}
            stroke={palette.line}
            strokeWidth={geometry.lineWidth}
            animatedProps={animatedProps}
        />
    );
});
