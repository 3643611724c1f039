import * as v from 'valibot';

import type { CardDocument } from '../domain/types';
import { cardDocumentSchema } from './schemas';

const MAX_IMPORTED_TIMESTAMP = Date.UTC(9000, 0);
const MAX_IMPORTED_ORDER = 2 ** 31;

/** Edits increment timestamps and new cards decrement `order`; a value at the storage limit would overflow it. */
function isEditable({ card, squares }: CardDocument): boolean {
    const timestamps = [card.updatedAt, ...squares.flatMap((square) => [square.updatedAt, square.progressUpdatedAt])];
    return Math.max(...timestamps) <= MAX_IMPORTED_TIMESTAMP && Math.abs(card.order) <= MAX_IMPORTED_ORDER;
}

/** A card from a backup or a sync file. */
export const importedDocumentSchema = v.pipe(cardDocumentSchema, v.check(isEditable));
