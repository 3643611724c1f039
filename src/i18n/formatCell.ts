import type { GridCell } from '../domain/grid';
import { translate } from './translate';

/** Returns `Row 1, column 2`. */
export function formatCellPosition({ row, column }: GridCell): string {
    return translate('card.square.position', { row: row + 1, column: column + 1 });
}

/** Returns a square's accessibility label, for example `Row 1, column 2: Read 12 books, 5 of 12`. */
export function formatCellLabel(cell: GridCell): string {
    return `${formatCellPosition(cell)}: ${formatCellContent(cell)}`;
}

function formatCellContent({ isFree, isEmpty, square: { text, count, target } }: GridCell): string {
    if (isFree) return translate('card.square.free');
    if (isEmpty) return translate('card.square.empty');
    return target === null ? text : `${text}, ${translate('card.square.counter', { value: count, target })}`;
}
