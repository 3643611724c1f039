import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

import { TICK_DURATION_MS } from '../../animations/durations';
import { useRevealProgress } from '../../animations/useRevealProgress';
import type { GridCell } from '../../domain/grid';
import type { SquareGeometry } from '../../scene/gridGeometry';
import {
    buildCheckBadge,
    buildSquareBase,
    buildSquareContent,
    buildSquareRing,
    getContentColor,
} from '../../scene/squareShapes';
import { usePalette } from '../../theme/ThemeScope';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { ShapeLayer } from '../scene/ShapeLayer';

const ORIGIN = { x: 0, y: 0 };

/** The done layer starts this far above the square and is this much wider, to hold the badge. */
const BADGE_MARGIN = 12;
const DONE_ORIGIN = { x: 0, y: BADGE_MARGIN };

export interface SquareFaceProps {
    cell: GridCell;
    geometry: SquareGeometry;
    isInCompleteLine: boolean;
}

function useFontScale(): number {
    return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Draws one square. It takes no input and is hidden from screen readers. */
export function SquareFace(props: SquareFaceProps): ReactElement {
    const { cell, geometry } = props;
    const progress = useRevealProgress(cell.isDone, TICK_DURATION_MS);
    return (
        <View aria-hidden style={[styles.face, { width: geometry.side, height: geometry.side }]}>
            <BaseLayer cell={cell} geometry={geometry} />
            {cell.isDone && <DoneLayers {...props} progress={progress} />}
        </View>
    );
}

type BaseLayerProps = Pick<SquareFaceProps, 'cell' | 'geometry'>;

/** The square as it looks when it is not done. A tick does not render it again. */
const BaseLayer = memo(function BaseLayer({ cell, geometry }: BaseLayerProps): ReactElement {
    const palette = usePalette();
    const fontScale = useFontScale();
    const appearance = cell.isEmpty ? 'empty' : 'normal';
    const shapes = [
        ...buildSquareBase(geometry, ORIGIN, palette, appearance),
        ...buildSquareContent(geometry, ORIGIN, cell, { color: getContentColor(palette, appearance), fontScale }),
    ];
    return <ShapeLayer shapes={shapes} width={geometry.side} height={geometry.side} />;
}, isSameBaseLayer);

function isSameBaseLayer(previous: BaseLayerProps, next: BaseLayerProps): boolean {
    const getInputs = ({ geometry, cell: { isFree, square } }: BaseLayerProps): unknown[] => [
        geometry,
        isFree,
        square.text,
        square.count,
        square.target,
    ];
    return shallow(getInputs(previous), getInputs(next));
}

/** The ink that spreads from the centre and covers the square, then the content in its done colour. */
function DoneLayers({
    cell,
    geometry,
    isInCompleteLine,
    progress,
}: SquareFaceProps & { progress: SharedValue<number> }): ReactElement {
    const palette = usePalette();
    const fontScale = useFontScale();
    const isMotionReduced = useReducedMotion();
    const { side, cornerRadius } = geometry;
    const inkStyle = useAnimatedStyle(() => {
        if (isMotionReduced) return { opacity: progress.get() };
        return {
            borderRadius: interpolate(progress.get(), [0, 0.7, 1], [side / 2, side / 2, cornerRadius]),
            transform: [{ scale: interpolate(progress.get(), [0, 0.8, 1], [0.3, 1, 1]) }],
        };
    });
    const contentStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const shapes = [
        ...buildSquareContent(geometry, DONE_ORIGIN, cell, { color: getContentColor(palette, 'done'), fontScale }),
        ...(isInCompleteLine ? buildSquareRing(geometry, DONE_ORIGIN, palette) : []),
        ...(cell.isFree ? [] : buildCheckBadge(geometry, DONE_ORIGIN, palette)),
    ];
    return (
        <>
            <Animated.View
                style={[
                    StyleSheet.absoluteFill,
                    { backgroundColor: palette.done, borderRadius: cornerRadius },
                    inkStyle,
                ]}
            />
            <Animated.View style={[styles.doneLayer, contentStyle]}>
                <ShapeLayer shapes={shapes} width={side + BADGE_MARGIN} height={side + BADGE_MARGIN} />
            </Animated.View>
        </>
    );
}

const styles = StyleSheet.create({
    doneLayer: { position: 'absolute', top: -BADGE_MARGIN, right: -BADGE_MARGIN, bottom: 0, left: 0 },
    face: { pointerEvents: 'none' },
});
