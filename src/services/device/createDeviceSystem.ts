import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState, Dimensions, Platform } from 'react-native';

import type { SystemService } from '../core';

export function createDeviceSystem(): SystemService {
    return {
        platform: Platform.OS === 'android' ? 'android' : 'ios',
        osVersion: parseInt(String(Platform.Version), 10),
        getTime: () => Date.now(),
        createId: () => randomUUID().toLowerCase(),
        getLocale: () => getLocales()[0].languageTag,
        getScreenMetrics() {
            const { width, height, scale } = Dimensions.get('screen');
            return { width, height, scale };
        },
        isForeground: () => AppState.currentState === 'active',
        subscribeToForeground(listener) {
            const subscription = AppState.addEventListener('change', (status) => listener(status === 'active'));
            return () => subscription.remove();
        },
        logError: (context, error) => console.warn(context, error),
    };
}
