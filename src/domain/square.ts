import { getSquare } from './grid';
import { getNextTimestamp, hasChanges } from './record';
import { isWithinLength, MAX_GOAL_LENGTH, MAX_NOTE_LENGTH } from './text';
import type { CardDocument, Square, SquareContent, SquareProgress, Timestamp } from './types';

export const MIN_TARGET = 2;
export const MAX_COUNT = 999_999;

export const EMPTY_CONTENT: SquareContent = { text: '', note: '', target: null, isPrivate: false };
export const EMPTY_PROGRESS: SquareProgress = { done: false, doneAt: null, count: 0 };

export type SquareChanges = Partial<SquareContent & SquareProgress>;

export interface SquareErrors {
    text?: 'goalRequired' | 'goalTooLong';
    note?: 'noteTooLong';
    target?: 'targetOutOfRange';
    count?: 'countOutOfRange';
}

export function getSquareContent({ text, note, target, isPrivate }: SquareContent): SquareContent {
    return { text, note, target, isPrivate };
}

export function getSquareProgress({ done, doneAt, count }: SquareProgress): SquareProgress {
    return { done, doneAt, count };
}

export function validateSquare({ text, note, target, count }: SquareContent & { count: number }): SquareErrors {
    const errors: SquareErrors = {};
    if (text === '') errors.text = 'goalRequired';
    if (!isWithinLength(text, MAX_GOAL_LENGTH)) errors.text = 'goalTooLong';
    if (!isWithinLength(note, MAX_NOTE_LENGTH)) errors.note = 'noteTooLong';
    if (target !== null && !isCountInRange(target, MIN_TARGET)) errors.target = 'targetOutOfRange';
    if (!isCountInRange(count, 0)) errors.count = 'countOutOfRange';
    return errors;
}

/** Returns the done state after a counter changes: reaching the target sets it and falling below clears it. */
export function getDoneAfterCount(
    previous: Pick<Square, 'done' | 'count' | 'target'>,
    next: Pick<Square, 'count' | 'target'>,
): boolean {
    const isReached = hasReachedTarget(next);
    if (next.target === null || isReached === hasReachedTarget(previous)) return previous.done;
    return isReached;
}

/**
 * Applies `changes` to one square and advances the timestamp of each part that differs.
 * `doneAt` follows `done` unless `changes` sets it. A square without text keeps no other value.
 * Returns `document` itself when nothing differs.
 */
export function updateSquare(
    document: CardDocument,
    squareId: string,
    changes: SquareChanges,
    now: Timestamp,
): CardDocument {
    const square = getSquare(document, squareId);
    const values = resolveValues(square, changes, now);
    const isContentChanged = hasChanges<SquareContent>(square, getSquareContent(values));
    const isProgressChanged = hasChanges<SquareProgress>(square, getSquareProgress(values));
    if (!isContentChanged && !isProgressChanged) return document;

    const updatedSquare: Square = {
        ...square,
        ...getSquareContent(values),
        ...getSquareProgress(values),
        updatedAt: isContentChanged ? getNextTimestamp(square.updatedAt, now) : square.updatedAt,
        progressUpdatedAt: isProgressChanged
            ? getNextTimestamp(square.progressUpdatedAt, now)
            : square.progressUpdatedAt,
    };
    return { ...document, squares: document.squares.map((other) => (other === square ? updatedSquare : other)) };
}

export function clearSquare(document: CardDocument, squareId: string, now: Timestamp): CardDocument {
    return updateSquare(document, squareId, { text: '' }, now);
}

function resolveValues(square: Square, changes: SquareChanges, now: Timestamp): SquareContent & SquareProgress {
    // A merge can leave progress on an empty square; a new goal must not inherit it.
    const current = square.text === '' ? { ...square, ...EMPTY_PROGRESS } : square;
    const values = { ...current, ...changes };
    if (values.text === '') return { ...EMPTY_CONTENT, ...EMPTY_PROGRESS };
    return { ...values, doneAt: values.done ? (values.doneAt ?? now) : null };
}

function hasReachedTarget({ count, target }: Pick<Square, 'count' | 'target'>): boolean {
    return target !== null && count >= target;
}

function isCountInRange(value: number, minimum: number): boolean {
    return Number.isInteger(value) && value >= minimum && value <= MAX_COUNT;
}
