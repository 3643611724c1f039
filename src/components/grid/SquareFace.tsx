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
    return <SquareLayers {...props} inkProgress={useRevealProgress(props.cell.isDone, TICK_DURATION_MS)} />;
}

type SquareLayersProps = SquareFaceProps & { inkProgress: SharedValue<number> };

/** A `SquareFace` whose ink the caller drives. */
export function SquareLayers(props: SquareLayersProps): ReactElement {
    const { cell, geometry, inkProgress } = props;
    return (
        <View aria-hidden style={[styles.face, { width: geometry.side, height: geometry.side }]}>
            <BaseLayer cell={cell} geometry={geometry} />
            {!cell.isEmpty && <InkLayer geometry={geometry} inkProgress={inkProgress} />}
            {cell.isDone && <DoneLayer {...props} />}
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

/** The done colour, spreading from the centre. It stays mounted, so it can start before React renders a tick. */
const InkLayer = memo(function InkLayer({
    geometry,
    inkProgress,
}: Pick<SquareLayersProps, 'geometry' | 'inkProgress'>): ReactElement {
    const palette = usePalette();
    const isMotionReduced = useReducedMotion();
    const { side, cornerRadius } = geometry;
    const inkStyle = useAnimatedStyle(() => {
        const progress = inkProgress.get();
        if (isMotionReduced) return { opacity: progress, borderRadius: cornerRadius };
        return {
            opacity: progress > 0 ? 1 : 0,
            borderRadius: interpolate(progress, [0, 0.7, 1], [side / 2, side / 2, cornerRadius]),
            transform: [{ scale: interpolate(progress, [0, 0.8, 1], [0.3, 1, 1]) }],
        };
    });
    return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: palette.done }, inkStyle]} />;
});

/** The content in its done colour, with the ring and the badge. */
function DoneLayer({ cell, geometry, isInCompleteLine, inkProgress }: SquareLayersProps): ReactElement {
    const palette = usePalette();
    const fontScale = useFontScale();
    const fadeStyle = useAnimatedStyle(() => ({ opacity: inkProgress.get() }));
    const layerSide = geometry.side + BADGE_MARGIN;
    const shapes = [
        ...buildSquareContent(geometry, DONE_ORIGIN, cell, { color: getContentColor(palette, 'done'), fontScale }),
        ...(isInCompleteLine ? buildSquareRing(geometry, DONE_ORIGIN, palette) : []),
        ...(cell.isFree ? [] : buildCheckBadge(geometry, DONE_ORIGIN, palette)),
    ];
    return (
        <Animated.View style={[styles.doneLayer, fadeStyle]}>
            <ShapeLayer shapes={shapes} width={layerSide} height={layerSide} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    doneLayer: { position: 'absolute', top: -BADGE_MARGIN, right: -BADGE_MARGIN, bottom: 0, left: 0 },
    face: { pointerEvents: 'none' },
});
