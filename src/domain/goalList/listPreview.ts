import { getEmptySquareIds, getGoalKey, getGoalKeys } from '../addGoals';
import { isWithinLength, MAX_GOAL_LENGTH, normalizeLine } from '../text';
import type { CardDocument } from '../types';
import type { ListEntry } from './parseGoalList';

export type SkipReason = 'heading' | 'freeSpace' | 'onCard' | 'excluded';

/** Only a `ready` row is added to the card. */
export type PreviewStatus = 'ready' | 'tooLong' | 'noSquare' | SkipReason;

/** A correction that the user has made in the preview. */
export interface EntryOverride {
    isIncluded?: boolean;
    text?: string;
}

export type EntryOverrides = Readonly<Record<string, EntryOverride>>;

export interface PreviewRow {
    /** Identifies the entry while other lines of the list change. */
    key: string;
    entry: ListEntry;
    /** The entry's text, or the user's correction of it. */
    text: string;
    isIncluded: boolean;
    status: PreviewStatus;
}

/** A goal that is too long holds on to its square, so that shortening it displaces no other goal. */
export function buildListPreview(
    entries: readonly ListEntry[],
    overrides: EntryOverrides,
    document: CardDocument,
): PreviewRow[] {
    const existingKeys = getGoalKeys(document);
    const occurrenceCounts = new Map<string, number>();
    let remainingSquareCount = getEmptySquareIds(document).length;

    function getSkipReason(entry: ListEntry, text: string, override: EntryOverride): SkipReason | null {
        if (text === '') return 'excluded';
        if (override.isIncluded) return null;
        if (entry.kind !== 'goal') return entry.kind;
        if (existingKeys.has(getGoalKey(text))) return 'onCard';
        return override.isIncluded === false ? 'excluded' : null;
    }

    function allocateSquare(text: string): PreviewStatus {
        if (remainingSquareCount === 0) return 'noSquare';
        remainingSquareCount -= 1;
        return isWithinLength(text, MAX_GOAL_LENGTH) ? 'ready' : 'tooLong';
    }

    return entries.map((entry) => {
        const occurrence = (occurrenceCounts.get(entry.text) ?? 0) + 1;
        occurrenceCounts.set(entry.text, occurrence);
        const key = `${occurrence}:${entry.text}`;
        const override = overrides[key] ?? {};
        const text = normalizeLine(override.text ?? entry.text);
        const skipReason = getSkipReason(entry, text, override);
        return { key, entry, text, isIncluded: skipReason === null, status: skipReason ?? allocateSquare(text) };
    });
}
