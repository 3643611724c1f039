import type { ScreenMetrics, SystemService } from '../../src/services/core';
import type { PopoverWindow } from '../shell/popoverWindow';

/** The app counts as being in the foreground while the popover is open. */
export function createDesktopSystem(popover: PopoverWindow, logError: SystemService['logError']): SystemService {
    return {
        platform: 'desktop',
        osVersion: 0,
        getTime: Date.now,
        createId: () => crypto.randomUUID(),
        getLocale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
        getScreenMetrics: (): ScreenMetrics => ({
            width: screen.width,
            height: screen.height,
            scale: devicePixelRatio,
        }),
        isForeground: () => popover.state.getState().isOpen,
        subscribeToForeground: (listener) =>
            popover.state.subscribe(({ isOpen }, previous) => {
                if (isOpen !== previous.isOpen) listener(isOpen);
            }),
        logError,
    };
}
