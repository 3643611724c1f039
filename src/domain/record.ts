import type { CardDocument, Timestamp } from './types';

/** Returns a timestamp that is later than `previous` even when the clock has moved back. */
export function getNextTimestamp(previous: Timestamp, now: Timestamp): Timestamp {
    return Math.max(now, previous + 1);
}

/** Returns whether any field of `changes` differs from the same field of `record`. */
export function hasChanges<Fields extends object>(record: Fields, changes: Partial<Fields>): boolean {
    return (Object.keys(changes) as (keyof Fields)[]).some((key) => changes[key] !== record[key]);
}

/** Rises with every edit of a live card and with every merge that brings it a later record. */
export function sumTimestamps({ card, squares }: CardDocument): number {
    return squares.reduce((sum, square) => sum + square.updatedAt + square.progressUpdatedAt, card.updatedAt);
}

/** Returns whether the result of a validation names any field. */
export function hasErrors(errorsByField: object): boolean {
    return Object.keys(errorsByField).length > 0;
}
