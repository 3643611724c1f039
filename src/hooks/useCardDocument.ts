import { useSyncExternalStore } from 'react';

import type { CardDocument } from '../domain/types';
import { useAppStore } from './appContext';

/** Returns the card's current document, also when the card is deleted. */
export function useCardDocument(cardId: string): CardDocument | undefined {
    const store = useAppStore();
    return useSyncExternalStore(store.subscribeToDocuments, () => store.getDocument(cardId));
}
