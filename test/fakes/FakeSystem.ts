import type { SystemService } from '../../src/services/core';

/** 10 January 2027 at 09:41 in the local time zone. */
export const TEST_TIME = new Date(2027, 0, 10, 9, 41).getTime();

let idCount = 0;

export function createTestId() {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export class FakeSystem implements SystemService {
    platform: SystemService['platform'] = 'ios';
    osVersion = 26;
    time = TEST_TIME;
    locale = 'en-US';
    screenMetrics = { width: 393, height: 852, scale: 3 };
    loggedErrors: { context: string; error: unknown }[] = [];
    private foreground = true;
    private listeners = new Set<(isForeground: boolean) => void>();

    getTime = () => this.time;
    createId = createTestId;
    getLocale = () => this.locale;
    getScreenMetrics = () => this.screenMetrics;
    isForeground = () => this.foreground;

    subscribeToForeground = (listener) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    logError = (context, error) => void this.loggedErrors.push({ context, error });

    setForeground(isForeground) {
        this.foreground = isForeground;
        this.listeners.forEach((listener) => listener(isForeground));
    }
}
