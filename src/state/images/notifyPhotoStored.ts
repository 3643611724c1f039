import type { CoreStore } from '../coreStore';

/** Saves the cards that use `fileName` again as new objects, so that subscribers draw a photo that was missing. */
export function notifyPhotoStored(store: CoreStore, fileName: string): void {
    const documents = store.getDocuments().filter(({ card }) => card.photoUri === fileName);
    if (documents.length === 0) return;
    void store.saveDocuments(documents.map((document) => ({ ...document, card: { ...document.card } })));
}
