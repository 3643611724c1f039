import { isLive } from '../../domain/tombstone';
import type { CardDocument } from '../../domain/types';
import type { CoreStore } from '../coreStore';

/** Returns the card with `cardId` unless it is unknown or deleted. */
export function findLiveDocument(store: CoreStore, cardId: string | null): CardDocument | undefined {
    const document = cardId === null ? undefined : store.getDocument(cardId);
    return isLive(document) ? document : undefined;
}
