import { updateSquare } from '../src/domain/square';
import { createAppStore } from '../src/state/appStore';
import { cardFormat } from '../src/storage/schemas';
import { getCardKey } from '../src/storage/userDataRepository';
import { getSquareAt } from './buildDocument';

/** Launches a store that holds `documents`, starts only its widget controller and waits for the first publication. */
export async function startWidgetStore(services, documents = []) {
    for (const document of documents) {
        services.userStorage.values.set(getCardKey(document.card.id), cardFormat.encode(document));
    }
    const appStore = createAppStore(services);
    const stop = appStore.widgets.start();
    await appStore.widgets.flush();
    return { appStore, stop };
}

export function markSquare(appStore, cardId, index) {
    appStore.cardActions.editDocument(cardId, (document, now) =>
        updateSquare(document, getSquareAt(document, index).id, { done: true }, now),
    );
}
