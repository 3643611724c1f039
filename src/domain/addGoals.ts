import { getGridCells, getSquare } from './grid';
import { hasErrors } from './record';
import { clearSquare, EMPTY_CONTENT, updateSquare, validateSquare } from './square';
import { normalizeLine } from './text';
import type { CardDocument, Timestamp } from './types';

export interface NewGoal {
    text: string;
    done?: boolean;
    target?: number | null;
}

export interface AssignedGoal extends NewGoal {
    squareId: string;
}

/** Returns a key under which goals that differ only in case or spacing are equal. */
export function getGoalKey(text: string): string {
    return normalizeLine(text).toLowerCase();
}

export function isValidGoal({ text, target = null }: NewGoal): boolean {
    return !hasErrors(validateSquare({ ...EMPTY_CONTENT, text, target, count: 0 }));
}

export function getGoalKeys(document: CardDocument): Set<string> {
    return new Set(document.squares.filter(({ text }) => text !== '').map(({ text }) => getGoalKey(text)));
}

export function getEmptySquareIds(document: CardDocument): string[] {
    return getGridCells(document)
        .filter((cell) => cell.isEmpty)
        .map((cell) => cell.square.id);
}

/** Assigns `goals` to the empty squares in row-major order and omits those beyond the last empty square. */
export function assignGoals(document: CardDocument, goals: readonly NewGoal[]): AssignedGoal[] {
    return getEmptySquareIds(document).flatMap((squareId, index) => {
        const goal = goals[index];
        return goal ? [{ ...goal, squareId }] : [];
    });
}

export function applyAssignedGoals(
    document: CardDocument,
    goals: readonly AssignedGoal[],
    now: Timestamp,
): CardDocument {
    return goals.reduce(
        (current, { squareId, text, done = false, target = null }) =>
            updateSquare(current, squareId, { text, done, target }, now),
        document,
    );
}

/** Returns whether the goal's square has had no edit, tick or count since `applyAssignedGoals`. */
export function isGoalUnchanged(document: CardDocument, goal: AssignedGoal): boolean {
    const { text, note, target, isPrivate, done, count } = getSquare(document, goal.squareId);
    const hasSameContent = text === goal.text && target === (goal.target ?? null) && note === '' && !isPrivate;
    return hasSameContent && done === (goal.done ?? false) && count === 0;
}

/** Reverts `applyAssignedGoals` and keeps every square that has changed since. */
export function removeAssignedGoals(
    document: CardDocument,
    goals: readonly AssignedGoal[],
    now: Timestamp,
): CardDocument {
    return goals
        .filter((goal) => isGoalUnchanged(document, goal))
        .reduce((current, { squareId }) => clearSquare(current, squareId, now), document);
}
