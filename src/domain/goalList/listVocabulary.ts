import { countFilledCells } from './listRows';

const GOAL_COLUMN_LABEL = /^(?:my )?(?:goal|task|resolution|habit|item|activity|challenge)s?(?: name)?$/i;
/** These name the goal column only beside another known label. `To do` is also a status. */
const AMBIGUOUS_GOAL_COLUMN_LABEL = /^(?:name|title|description|to[- ]?dos?)$/i;
const STATUS_COLUMN_LABEL = /^(?:done|status|completed?|finished|checked|achieved|[✓✔✅])\??$/i;
const OTHER_COLUMN_LABEL = /^(?:#|no\.?|id|notes?|category|type|area|date|due(?: date)?|deadline|priority|target)$/i;

const DONE_STATUS = /^(?:true|yes|y|x|1|done|completed?|finished|achieved|100%)$/i;
const STANDALONE_STATUS =
    /^(?:true|false|yes|no|x|(?:not )?(?:done|started|completed?|finished)|in progress|pending|to[- ]?do)$/i;

const MONTH_NAME =
    /\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)\b/i;

const TITLE_NOUN = /^(?:goals?|resolutions?|bingo|(?:check|wish)?list|to-?dos?|tasks?|habits)$/;
const TITLE_MODIFIER = new RegExp(
    '^(?:my|our|the|for|of|this|new|card|bucket|personal|20\\d\\d|today|daily|(?:week|month|year)(?:ly|s)?|' +
        'spring|summer|autumn|fall|winter)$',
);

const FREE_SPACE = /^[^\p{L}\d]*free(?: (?:space|square|centre|center))?[^\p{L}\d]*$/iu;

export interface TableColumns {
    goalIndex: number;
    /** -1 when the table has no status column. */
    statusIndex: number;
}

/**
 * Returns the columns that a header row names, or null when `cells` is not a header row with one goal column.
 * Below a row that is as full, one known label is not enough: it can be a goal in a grid.
 */
export function findTableColumns(cells: readonly string[], precedingRows: readonly string[][]): TableColumns | null {
    const labels = cells.map((cell) => cell.replaceAll('*', '').trim());
    const findColumn = (pattern: RegExp): number => labels.findIndex((label) => pattern.test(label));
    const statusIndex = findColumn(STATUS_COLUMN_LABEL);
    const hasOtherLabel = statusIndex >= 0 || findColumn(OTHER_COLUMN_LABEL) >= 0;
    const labelCount = countFilledCells(labels);
    const isFirstFullRow = labelCount > 1 && precedingRows.every((row) => countFilledCells(row) < labelCount);

    const goalIndex = findColumn(GOAL_COLUMN_LABEL);
    if (goalIndex >= 0 && (hasOtherLabel || isFirstFullRow)) return { goalIndex, statusIndex };
    const ambiguousIndex = findColumn(AMBIGUOUS_GOAL_COLUMN_LABEL);
    return ambiguousIndex >= 0 && hasOtherLabel ? { goalIndex: ambiguousIndex, statusIndex } : null;
}

export function isDoneStatus(text: string): boolean {
    return DONE_STATUS.test(text);
}

/** Returns whether `text` reads as a status even without a header row above it. */
export function isStandaloneStatus(text: string): boolean {
    return STANDALONE_STATUS.test(text);
}

/** True for a row number, an amount or a date: digits, and no letters but those of one month name. */
export function isNumberOrDate(text: string): boolean {
    return /\d/.test(text) && !/\p{L}/u.test(text.replace(MONTH_NAME, ''));
}

/** True for `My 2027 goals` and `Bucket list`; false for `Score 10 goals` and `Play bingo`. */
export function isListTitle(text: string): boolean {
    const lowerCaseText = text.toLowerCase().replace(/['’]/g, '').replace('to do', 'todo');
    const words: string[] = lowerCaseText.match(/[\p{L}\d]+(?:-\p{L}+)?/gu) ?? [];
    return (
        words.some((word) => TITLE_NOUN.test(word)) &&
        words.every((word) => TITLE_NOUN.test(word) || TITLE_MODIFIER.test(word) || MONTH_NAME.test(word))
    );
}

export function isFreeSpace(text: string): boolean {
    return FREE_SPACE.test(text);
}
