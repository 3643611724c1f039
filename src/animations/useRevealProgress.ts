import { useLayoutEffect, useRef } from 'react';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

/** Animates `progress` to 1, or sets it to 0 at once. It animates under Reduce Motion too, where it drives a fade. */
export function setRevealed(progress: SharedValue<number>, isShown: boolean, durationMs: number): void {
    'worklet';
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic), reduceMotion: ReduceMotion.Never };
    progress.set(isShown ? withTiming(1, timing) : 0);
}

/** Runs from 0 to 1 whenever `isShown` becomes true after the first render. */
export function useRevealProgress(isShown: boolean, durationMs: number): SharedValue<number> {
    const progress = useSharedValue(isShown ? 1 : 0);
    const wasShown = useRef(isShown);
    useLayoutEffect(() => {
        if (isShown !== wasShown.current) setRevealed(progress, isShown, durationMs);
        wasShown.current = isShown;
    }, [isShown, durationMs, progress]);
    return progress;
}
