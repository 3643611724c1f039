import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useAppStore } from './appContext';

/** iOS presents no picker or prompt while the Upgrade screen is still sliding away. */
const DISMISSAL_DURATION_MS = 600;

/** Returns a function that opens Upgrade, and runs `action` if the user comes back with Pro and stays on the screen. */
export function useUpgradeContinuation(action: () => void | Promise<void>): () => void {
    const navigation = useAppNavigation();
    const { state } = useAppStore();
    const isWaiting = useRef(false);
    const runAction = useEffectEvent(() => {
        if (navigation.isFocused()) void action();
    });

    useEffect(() => {
        let timeoutId: ReturnType<typeof setTimeout> | undefined;
        const unsubscribe = navigation.addListener('focus', () => {
            if (isWaiting.current && state.getState().isPro) {
                timeoutId = setTimeout(() => runAction(), DISMISSAL_DURATION_MS);
            }
            isWaiting.current = false;
        });
        return () => {
            unsubscribe();
            clearTimeout(timeoutId);
        };
    }, [navigation, state]);

    return () => {
        isWaiting.current = true;
        navigation.navigate('Upgrade');
    };
}
