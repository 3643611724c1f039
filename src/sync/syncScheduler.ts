/** Groups a burst of ticks into one upload. */
export const CHANGE_DELAY_MS = 2000;
export const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** A failed write can itself raise a change event, so after a failure those events wait longer. */
const REMOTE_CHANGE_DELAY_AFTER_FAILURE_MS = 30_000;

export type SyncOutcome = 'finished' | 'retry';

/** Runs one sync at a time. Timers exist only between `start` and `stop`; `syncNow` works at any time. */
export interface SyncScheduler {
    start(): void;
    stop(): void;
    notifyLocalChange(): void;
    notifyRemoteChange(): void;
    /** Resets the backoff. Resolves once a sync that began after this call has ended. */
    syncNow(): Promise<void>;
    /** Resolves once no sync is running. */
    waitUntilIdle(): Promise<void>;
}

/** `runSync` must not reject. */
export function createSyncScheduler(runSync: () => Promise<SyncOutcome>): SyncScheduler {
    let isStarted = false;
    let retryCount = 0;
    let pendingTimer: { id: ReturnType<typeof setTimeout>; delayMs: number } | null = null;
    let activeRun: Promise<void> | null = null;
    let isRunRequested = false;

    function cancelTimer(): void {
        if (pendingTimer) clearTimeout(pendingTimer.id);
        pendingTimer = null;
    }

    /** Keeps a timer with the same or a shorter delay, so a stream of changes cannot postpone the sync. */
    function scheduleRun(delayMs: number): void {
        if (!isStarted || (pendingTimer && pendingTimer.delayMs <= delayMs)) return;
        cancelTimer();
        pendingTimer = { id: setTimeout(() => void requestRun(), delayMs), delayMs };
    }

    async function runWhileRequested(): Promise<void> {
        while (isRunRequested) {
            isRunRequested = false;
            cancelTimer();
            if ((await runSync()) === 'retry') {
                scheduleRun(Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS));
                retryCount += 1;
            } else {
                retryCount = 0;
            }
        }
        activeRun = null;
    }

    function requestRun(): Promise<void> {
        isRunRequested = true;
        // Starting in a microtask sets `activeRun` before `runSync` can call back into the scheduler.
        activeRun ??= Promise.resolve().then(runWhileRequested);
        return activeRun;
    }

    return {
        start() {
            isStarted = true;
        },
        stop() {
            isStarted = false;
            cancelTimer();
        },
        notifyLocalChange: () => scheduleRun(CHANGE_DELAY_MS),
        notifyRemoteChange: () => scheduleRun(retryCount > 0 ? REMOTE_CHANGE_DELAY_AFTER_FAILURE_MS : CHANGE_DELAY_MS),
        syncNow() {
            retryCount = 0;
            return requestRun();
        },
        waitUntilIdle: () => activeRun ?? Promise.resolve(),
    };
}
