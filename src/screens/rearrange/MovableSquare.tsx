import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { SquareLayout } from '../../components/grid/GridLayout';
import { SquareFace } from '../../components/grid/SquareFace';
import { formatCellLabel } from '../../i18n/formatCell';
import { getCellOrigin } from '../../scene/gridGeometry';
import { useColors } from '../../theme/ThemeScope';

const DRAG_THRESHOLD = 8;
const MOVE_TIMING = { duration: 200 };

interface MovableSquareProps extends SquareLayout {
    isSelected: boolean;
    onPress(): void;
    onDrop(targetIndex: number): void;
}

/** A square that can be tapped or dragged, and that slides to its cell when its index changes. */
export function MovableSquare({ isSelected, onPress, onDrop, ...layout }: MovableSquareProps): ReactElement {
    const { cell, geometry } = layout;
    const colors = useColors();
    const origin = getCellOrigin(geometry, cell.index);
    const x = useSharedValue(origin.x);
    const y = useSharedValue(origin.y);
    const [isDragging, setDragging] = useState(false);
    const isRaised = isSelected || isDragging;

    useEffect(() => {
        if (isDragging) return;
        x.set(withTiming(origin.x, MOVE_TIMING));
        y.set(withTiming(origin.y, MOVE_TIMING));
    }, [isDragging, origin, x, y]);

    function finishDrag(translationX: number, translationY: number): void {
        const { size, side, gap } = geometry;
        const column = cell.column + Math.round(translationX / (side + gap));
        const row = cell.row + Math.round(translationY / (side + gap));
        if (column >= 0 && column < size && row >= 0 && row < size) onDrop(row * size + column);
        setDragging(false);
    }

    const drag = Gesture.Pan()
        .enabled(!cell.isFree)
        .minDistance(DRAG_THRESHOLD)
        .onStart(() => scheduleOnRN(setDragging, true))
        .onUpdate(({ translationX, translationY }) => {
            x.set(origin.x + translationX);
            y.set(origin.y + translationY);
        })
        .onEnd(({ translationX, translationY }, isSuccess) => {
            if (isSuccess) scheduleOnRN(finishDrag, translationX, translationY);
            else scheduleOnRN(setDragging, false);
        });
    const positionStyle = useAnimatedStyle(() => ({
        transform: [
            { translateX: x.get() },
            { translateY: y.get() },
            { scale: withTiming(isRaised ? 1.08 : 1, MOVE_TIMING) },
        ],
    }));

    return (
        <GestureDetector gesture={drag}>
            <Animated.View style={[styles.square, isRaised && styles.raised, positionStyle]}>
                <Pressable
                    role='checkbox'
                    aria-checked={isSelected}
                    aria-label={formatCellLabel(cell)}
                    disabled={cell.isFree}
                    onPress={() => !isDragging && onPress()}
                    style={[
                        { borderRadius: geometry.cornerRadius },
                        isRaised && { boxShadow: `0 0 0 3px ${colors.text}, 0 8px 20px #00000066` },
                    ]}
                >
                    <SquareFace {...layout} />
                </Pressable>
            </Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    square: { position: 'absolute', left: 0, top: 0 },
    raised: { zIndex: 1 },
});
