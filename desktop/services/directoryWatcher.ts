import { exists, type WatchEvent, watchImmediate } from '@tauri-apps/plugin-fs';

import type { SystemService, Unsubscribe } from '../../src/services/core';
import { getSyncDirectory } from './syncDirectory';

/** A cloud client delivers one change as a burst of events. */
const DEBOUNCE_MS = 300;

export interface DirectoryWatcher {
    subscribe(listener: () => void): Unsubscribe;
    /** Watches the sync directory afresh, because it may have been picked, created or mounted, then signals a change. */
    restart(): void;
}

/** Linux reports reads too, so a listener that reads the directory would trigger itself. */
function isAccessEvent({ type }: WatchEvent): boolean {
    return typeof type === 'object' && 'access' in type;
}

/** Uses the system's file events. The plugin's debounced `watch` is avoided because its thread polls. */
export function createDirectoryWatcher(logError: SystemService['logError']): DirectoryWatcher {
    const listeners = new Set<() => void>();
    let stopWatching: Unsubscribe | null = null;
    let lastRestart = Promise.resolve();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleNotification(): void {
        clearTimeout(timer);
        timer = setTimeout(() => listeners.forEach((listener) => listener()), DEBOUNCE_MS);
    }

    async function watchDirectory(): Promise<void> {
        stopWatching?.();
        stopWatching = null;
        const directory = await getSyncDirectory();
        if (!directory || !(await exists(directory.path))) return;
        stopWatching = await watchImmediate(directory.path, (event) => {
            if (!isAccessEvent(event)) scheduleNotification();
        });
    }

    return {
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        restart() {
            lastRestart = lastRestart
                .then(watchDirectory)
                .catch((error: unknown) => logError('Watching the sync directory failed', error))
                .then(scheduleNotification);
        },
    };
}
