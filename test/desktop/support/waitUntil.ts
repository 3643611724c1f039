import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const INTERVAL_MS = 100;

/** Retries `action` until it does not throw, and rethrows its last error after the timeout. Ignores fake timers. */
export async function waitUntil<Result>(action: () => Result | Promise<Result>): Promise<Result> {
    let hasTimedOut = false;
    void sleep(TIMEOUT_MS, undefined, { ref: false }).then(() => (hasTimedOut = true));
    for (;;) {
        try {
            return await action();
        } catch (error) {
            if (hasTimedOut) throw error;
            await sleep(INTERVAL_MS);
        }
    }
}
