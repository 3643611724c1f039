const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;

/** Control characters, byte order marks, zero-width spaces, direction marks and attachment placeholders. */
const INVISIBLE_CHARACTER = /(?![\t\n])[\p{Cc}\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF\uFFFC]/gu;

/** Word copies its second-level bullet as the letter `o` and a tab. */
const WORD_LETTER_BULLET = /^[ \t]*[o§]\t/gm;

/** A Markdown code fence, or the line that tells Excel the delimiter of a CSV file. */
const FORMAT_LINE = /^(?:```\w*|sep=.) *$/gm;

const MARKDOWN_TABLE_ROW = /^ *\|(.*)\| *$/gm;

/** The width of the smallest card. */
const MIN_GRID_COLUMN_COUNT = 3;

/** Returns `source` with `\n` line breaks and tab-separated tables, without invisible characters and format lines. */
export function normalizeListText(source: string): string {
    return source
        .replace(LINE_BREAK, '\n')
        .replace(INVISIBLE_CHARACTER, '')
        .replace(FORMAT_LINE, '')
        .replace(WORD_LETTER_BULLET, '• ')
        .replace(MARKDOWN_TABLE_ROW, (_, cells: string) => cells.replaceAll('|', '\t'))
        .normalize('NFC');
}

/**
 * Splits normalized text into rows of cells. A cell that is quoted from end to end may hold delimiters, line breaks
 * and doubled quotes, as spreadsheets write them. Any other quote is part of the text.
 */
export function splitRows(text: string, delimiter: string): string[][] {
    const cellPattern = new RegExp(`(?:"((?:[^"]|""){0,1000})"|([^${delimiter}\\n]*))([${delimiter}\\n])`, 'g');
    const rows: string[][] = [];
    let cells: string[] = [];
    for (const [, quotedText, plainText = '', terminator] of `${text}\n`.matchAll(cellPattern)) {
        cells.push(quotedText?.replaceAll('""', '"') ?? plainText);
        if (terminator === '\n') {
            rows.push(cells);
            cells = [];
        }
    }
    return rows;
}

export function countFilledCells(cells: readonly string[]): number {
    return cells.filter((cell) => cell.trim() !== '').length;
}

/** Returns the comma or semicolon of a grid that was saved as CSV, and otherwise the tab of copied cells. */
export function findGridDelimiter(text: string): string {
    return [';', ','].find((delimiter) => !text.includes('\t') && isGrid(splitRows(text, delimiter))) ?? '\t';
}

/** True for rows of equal width in which no delimiter precedes a space, as in prose, or splits a number. */
function isGrid(allRows: string[][]): boolean {
    const rows = allRows.filter((cells) => countFilledCells(cells) > 0);
    const columnCount = rows[0]?.length ?? 0;
    const isGridRow = (cells: string[]): boolean =>
        cells.length === columnCount && !/\t |\d\t\d{3}\b/.test(cells.join('\t'));
    return rows.length > 1 && columnCount >= MIN_GRID_COLUMN_COUNT && rows.every(isGridRow);
}
