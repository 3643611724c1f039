import * as v from 'valibot';

import type { CardDocument } from '../domain/types';
import { cardDocumentSchema } from './schemas';
import { createVersionedFormat } from './versionedFormat';

/** Each restore has its own key, so it cannot overwrite the journal of one that is still incomplete. */
export const JOURNAL_KEY_PREFIX = 'restoreJournal.';

/** Every card of one restore in one value. Storing it commits the restore. */
export const restoreJournalFormat = createVersionedFormat<{ documents: CardDocument[] }>(
    1,
    v.object({ documents: v.array(cardDocumentSchema) }),
);
