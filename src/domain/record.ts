import type { Timestamp } from './types';

/** Returns a timestamp that is later than `previous` even when the clock has moved back. */
export function getNextTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
    return Math.max(now, previous + 1);
}

/** Returns whether any field of `changes` differs from the same field of `record`. */
export function hasChanges<Fields extends object>(record: Fields, changes: Partial<Fields>): boolean {
    return (Object.keys(changes) as (keyof Fields)[]).some((key) => changes[key] !== record[key]);
}
