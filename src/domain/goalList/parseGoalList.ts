import { normalizeLine } from '../text';
import { type ListItem, parseListItem } from './listMarkers';
import { countFilledCells, findGridDelimiter, normalizeListText, splitRows } from './listRows';
import {
    findTableColumns,
    isDoneStatus,
    isFreeSpace,
    isListTitle,
    isNumberOrDate,
    isStandaloneStatus,
    type TableColumns,
} from './listVocabulary';

export const MAX_LIST_LENGTH = 20_000;

/** A title and notes can precede the header row of a table. */
const HEADER_SEARCH_ROW_COUNT = 8;
const TABLE_DELIMITERS = ['\t', ',', ';'];

/** A comma or semicolon that is not between two digits. */
const INLINE_SEPARATOR = /[,;，；、](?!\d)|(?<!\d)[,;，；、]/;

export interface ListEntry {
    kind: 'goal' | 'heading' | 'freeSpace';
    text: string;
    done: boolean;
    /** The cells of the entry's row that are not goals, such as a date or a category. */
    otherCells: string[];
}

/** A row that has at least one goal or heading. */
interface ListRow {
    items: ListItem[];
    otherCells: string[];
    followsBlankRow: boolean;
}

/** Reads a list or spreadsheet cells in row-major order. Only markers, dividers and blank lines yield no entry. */
export function parseGoalList(source: string): ListEntry[] {
    const text = normalizeListText(source);
    return parseTable(text) ?? parseRows(splitRows(text, findGridDelimiter(text)));
}

/** Returns `source` with one goal a line when it is a single line of comma-separated goals, otherwise null. */
export function splitInlineList(source: string): string | null {
    const line = normalizeListText(source).trim();
    if (/[\n\t]/.test(line)) return null;
    const parts = line.split(INLINE_SEPARATOR).map(normalizeLine).filter(Boolean);
    return parts.length > 1 ? parts.join('\n') : null;
}

/** Returns null unless a header row names the goal column. */
function parseTable(text: string): ListEntry[] | null {
    for (const delimiter of TABLE_DELIMITERS) {
        const rows = splitRows(text, delimiter).filter((cells) => countFilledCells(cells) > 0);
        const candidates = rows
            .slice(0, HEADER_SEARCH_ROW_COUNT)
            .map((cells, index) => findTableColumns(cells, rows.slice(0, index)));
        const headerIndex = candidates.findIndex((candidate) => candidate !== null);
        const columns = candidates[headerIndex];
        if (!columns) continue;
        // A comma also occurs in prose, so it is a delimiter only if the next row has as many cells as the header.
        if (delimiter !== '\t' && rows[headerIndex + 1]?.length !== rows[headerIndex]?.length) continue;
        return rows.flatMap((cells, index) =>
            index > headerIndex ? parseTableRow(cells, columns) : createHeading(cells),
        );
    }
    return null;
}

function parseTableRow(cells: string[], { goalIndex, statusIndex }: TableColumns): ListEntry[] {
    const goal = parseListItem(cells[goalIndex] ?? '');
    const status = parseListItem(cells[statusIndex] ?? '');
    const otherCells = getCellTexts(cells.filter((_, index) => index !== goalIndex && index !== statusIndex));
    if (goal.text === '') return createHeading(otherCells);
    return [{ kind: 'goal', text: goal.text, done: goal.done || status.done || isDoneStatus(status.text), otherCells }];
}

function createHeading(cells: string[]): ListEntry[] {
    const text = getCellTexts(cells).join(' · ');
    return text === '' ? [] : [{ kind: 'heading', text, done: false, otherCells: [] }];
}

function getCellTexts(cells: string[]): string[] {
    return cells.map((cell) => parseListItem(cell).text).filter(Boolean);
}

function parseRows(cellRows: string[][]): ListEntry[] {
    const rows = cellRows
        .map(parseRow)
        .map((row, index, allRows) => ({ ...row, followsBlankRow: allRows[index - 1]?.items.length === 0 }))
        .filter((row) => row.items.length > 0);
    const isMarkedList = rows.filter(isMarkedRow).length * 2 >= rows.length;

    return rows.flatMap((row, index) => {
        const isHeadingRow = index === 0 ? isTitleRow(rows, isMarkedList) : isSectionRow(rows, index, isMarkedList);
        return row.items.map(({ text, done, hasHeadingSyntax }, itemIndex): ListEntry => {
            const isHeading = isHeadingRow || (hasHeadingSyntax && row.items.length === 1);
            const kind = isFreeSpace(text) ? 'freeSpace' : isHeading ? 'heading' : 'goal';
            return { kind, text, done, otherCells: itemIndex === 0 ? row.otherCells : [] };
        });
    });
}

/** Beside other text, a cell that holds only a marker, a status, a number or a date is not a goal. */
function parseRow(cells: string[]): Omit<ListRow, 'followsBlankRow'> {
    const cellItems = cells.map(parseListItem);
    const textItems = cellItems.filter(({ text }) => text !== '');
    if (textItems.map(({ text }) => text).join('') === 'BINGO') {
        return { items: [{ ...parseListItem('BINGO'), hasHeadingSyntax: true }], otherCells: [] };
    }

    const goalItems = textItems.filter(({ text }) => !isStandaloneStatus(text) && !isNumberOrDate(text));
    const items = goalItems.length > 0 ? goalItems : textItems.filter(({ text }) => !/^(?:TRUE|FALSE)$/.test(text));
    const attributes = cellItems.filter((item) => !items.includes(item));
    const isRowDone = attributes.some(({ text, done }) => done || (isStandaloneStatus(text) && isDoneStatus(text)));
    const isRowMarked = attributes.some(({ hasListMarker }) => hasListMarker);
    return {
        items: items.map((item) => ({
            ...item,
            done: item.done || (isRowDone && items.length === 1),
            hasListMarker: item.hasListMarker || isRowMarked,
        })),
        otherCells: attributes.map(({ text }) => text).filter(isNumberOrDate),
    };
}

function isMarkedRow(row: ListRow | undefined): boolean {
    return row?.items[0]?.hasListMarker === true;
}

function isPlainLine(row: ListRow | undefined): boolean {
    return row?.items.length === 1 && !isMarkedRow(row) && row.items[0]?.done === false;
}

function isTitleRow(rows: ListRow[], isMarkedList: boolean): boolean {
    const [firstRow, secondRow, ...laterRows] = rows;
    if (!secondRow || !isPlainLine(firstRow)) return false;
    const isSeparatedByBlankRow =
        secondRow.followsBlankRow && laterRows.length > 1 && !laterRows.some((row) => row.followsBlankRow);
    const isAboveGrid = rows.slice(1).every((row) => row.items.length > 1 || row.items[0]?.hasHeadingSyntax);
    const isAboveMarkedList = isMarkedList && isMarkedRow(secondRow);
    return isSeparatedByBlankRow || isAboveGrid || isAboveMarkedList || isListTitle(firstRow?.items[0]?.text ?? '');
}

/** A plain line between a blank line and the items of a marked list names a section. */
function isSectionRow(rows: ListRow[], index: number, isMarkedList: boolean): boolean {
    const row = rows[index];
    return isMarkedList && isPlainLine(row) && row?.followsBlankRow === true && isMarkedRow(rows[index + 1]);
}
