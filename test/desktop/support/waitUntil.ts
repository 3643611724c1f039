import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 40_000;
const INTERVAL_MS = 100;

/** Retries `action` until it does not throw, and rethrows its last error after the timeout. */
export async function waitUntil<Result>(action: () => Result | Promise<Result>): Promise<Result> {
    const deadline = Date.now() + TIMEOUT_MS;
    for (;;) {
        try {
            return await action();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await sleep(INTERVAL_MS);
        }
    }
}
