import { useState } from 'react';

import { parseCount } from '../../domain/counter';
import type { GridCell } from '../../domain/grid';
import { hasChanges } from '../../domain/record';
import {
    EMPTY_PROGRESS,
    getDoneAfterCount,
    type SquareChanges,
    type SquareErrors,
    validateSquare,
} from '../../domain/square';
import { normalizeLine } from '../../domain/text';
import type { Square } from '../../domain/types';

/** The editor's inputs as typed. */
export interface SquareFields {
    text: string;
    note: string;
    isPrivate: boolean;
    done: boolean;
    count: string;
    /** Null when the square has no counter. */
    target: string | null;
}

export interface SquareForm {
    fields: SquareFields;
    /** The edited fields, parsed. */
    changes: SquareChanges;
    errors: SquareErrors;
    hasEdits: boolean;
    updateFields(edits: Partial<SquareFields>): void;
    /** Updates the counter, and `done` when the count crosses the target. */
    updateCounter(edits: Partial<Pick<SquareFields, 'count' | 'target'>>): void;
    resetFields(): void;
}

function parseEdits({ text, note, count, target, ...switches }: Partial<SquareFields>): SquareChanges {
    const changes: SquareChanges = switches;
    if (text !== undefined) changes.text = normalizeLine(text);
    if (note !== undefined) changes.note = note.trim();
    if (count !== undefined) changes.count = count.trim() === '' ? 0 : parseCount(count);
    if (target !== undefined) changes.target = target === null ? null : parseCount(target);
    return changes;
}

/** Holds only the edited fields, so a sync neither overwrites what is being typed nor is overwritten by the rest. */
export function useSquareForm(cell: GridCell): SquareForm {
    const square: Square = cell.isEmpty ? { ...cell.square, ...EMPTY_PROGRESS } : cell.square;
    const [edits, setEdits] = useState<Partial<SquareFields>>({});
    const changes = parseEdits(edits);
    const { text, note, isPrivate, done, count, target } = square;

    return {
        fields: {
            text,
            note,
            isPrivate,
            done,
            count: String(count),
            target: target === null ? null : String(target),
            ...edits,
        },
        changes,
        errors: validateSquare({ ...square, ...changes }),
        hasEdits: hasChanges<Square>(square, changes),
        updateFields: (newEdits) => setEdits((previous) => ({ ...previous, ...newEdits })),
        updateCounter(counterEdits) {
            setEdits((previous) => {
                const next = { ...previous, ...counterEdits };
                const isDone = getDoneAfterCount(
                    { ...square, ...parseEdits(previous) },
                    { ...square, ...parseEdits(next) },
                );
                return isDone === (previous.done ?? done) ? next : { ...next, done: isDone };
            });
        },
        resetFields: () => setEdits({}),
    };
}
