import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const PRESSED_SCALE = 0.96;
const PRESS_DURATION_MS = 90;

interface PressScale {
    style: AnimatedStyle<ViewStyle>;
    /** A worklet, so gesture callbacks can call it on the UI thread. */
    setPressed(isPressed: boolean): void;
}

export function usePressScale(): PressScale {
    const scale = useSharedValue(1);
    const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
    const setPressed = (isPressed: boolean): void => {
        'worklet';
        scale.set(withTiming(isPressed ? PRESSED_SCALE : 1, { duration: PRESS_DURATION_MS }));
    };
    return { style, setPressed };
}
