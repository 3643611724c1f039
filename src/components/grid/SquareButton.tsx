import type { PropsWithChildren, ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { TICK_DURATION_MS } from '../../animations/durations';
import { usePressScale } from '../../animations/usePressScale';
import { setRevealed } from '../../animations/useRevealProgress';
import type { GridCell } from '../../domain/grid';
import { formatCellLabel } from '../../i18n/formatCell';
import { translate } from '../../i18n/translate';

/** A square's view has this `id`, followed by the square's id, so the desktop can handle a right-click on it. */
export const SQUARE_VIEW_ID_PREFIX = 'square-';

const LONG_PRESS_DURATION_MS = 400;
const MAX_TAP_DISTANCE = 12;

interface SquareButtonProps extends PropsWithChildren {
    cell: GridCell;
    /** A tap toggles this ink on the UI thread, ahead of the store and the render. */
    inkProgress: SharedValue<number> | null;
    style: StyleProp<ViewStyle>;
    onPress(): void;
    onLongPress(): void;
}

/** The gestures and accessibility of one square. */
export function SquareButton({
    cell,
    inkProgress,
    style,
    onPress,
    onLongPress,
    children,
}: SquareButtonProps): ReactElement {
    const { style: pressStyle, setPressed } = usePressScale();
    const tap = Gesture.Tap()
        .withTestId(`tap-${cell.index}`)
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin(() => setPressed(true))
        .onStart(() => {
            if (inkProgress) setRevealed(inkProgress, inkProgress.get() === 0, TICK_DURATION_MS);
            scheduleOnRN(onPress);
        })
        .onFinalize(() => setPressed(false));
    const longPress = Gesture.LongPress()
        .withTestId(`long-press-${cell.index}`)
        .minDuration(LONG_PRESS_DURATION_MS)
        .onStart(() => scheduleOnRN(onLongPress));

    return (
        <GestureDetector gesture={Gesture.Race(longPress, tap)} touchAction='pan-y'>
            <Animated.View
                id={SQUARE_VIEW_ID_PREFIX + cell.square.id}
                accessible
                tabIndex={0}
                role={cell.isEmpty ? 'button' : 'checkbox'}
                aria-checked={cell.isEmpty ? undefined : cell.isDone}
                aria-label={formatCellLabel(cell)}
                accessibilityActions={[
                    { name: 'activate', label: formatActivateLabel(cell) },
                    { name: 'edit', label: translate('card.square.edit') },
                ]}
                onAccessibilityTap={onPress}
                onAccessibilityAction={({ nativeEvent }) =>
                    nativeEvent.actionName === 'edit' ? onLongPress() : onPress()
                }
                style={[style, pressStyle]}
            >
                {children}
            </Animated.View>
        </GestureDetector>
    );
}

function formatActivateLabel({ isEmpty, isDone }: GridCell): string {
    if (isEmpty) return translate('card.editor.addTitle');
    return translate(isDone ? 'card.square.untick' : 'card.square.tick');
}
