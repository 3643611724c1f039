import { useLayoutEffect } from 'react';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Runs from 0 to 1 whenever `isShown` becomes true after the first render.
 * It also runs under Reduce Motion, where the caller maps it to opacity instead of movement.
 */
export function useRevealProgress(isShown: boolean, durationMs: number): SharedValue<number> {
    const progress = useSharedValue(isShown ? 1 : 0);
    useLayoutEffect(() => {
        const timing = { duration: durationMs, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
        progress.set(isShown ? withTiming(1, timing) : 0);
    }, [isShown, durationMs, progress]);
    return progress;
}
