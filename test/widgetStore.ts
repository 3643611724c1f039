import { updateSquare } from '../src/domain/square';
import { getSquareAt } from './buildDocument';
import { createTestStore } from './createTestStore';

/** Launches a store that holds `documents`, starts only its widget controller and waits for the first publication. */
export async function startWidgetStore(services, documents = []) {
    const { store: appStore } = createTestStore(documents, services);
    const stop = appStore.widgets.start();
    await appStore.widgets.flush();
    return { appStore, stop };
}

export function markSquare(appStore, cardId, index) {
    appStore.cardActions.editDocument(cardId, (document, now) =>
        updateSquare(document, getSquareAt(document, index).id, { done: true }, now),
    );
}
