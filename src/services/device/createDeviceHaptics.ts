import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { SystemService } from '../core';
import type { HapticsService } from '../userInterface';

export function createDeviceHaptics(system: SystemService): HapticsService {
    const logFailure = (error: unknown): void => system.logError('Playing a haptic failed', error);
    return {
        playTick: () => void impactAsync(ImpactFeedbackStyle.Light).catch(logFailure),
        playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(logFailure),
    };
}
