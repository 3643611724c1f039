import type { CardDocument } from '../src/domain/types';
import { createAppStore } from '../src/state/appStore';
import { cardFormat } from '../src/storage/schemas';
import { getCardKey } from '../src/storage/userDataRepository';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

export function storeDocuments(services: FakeServices, documents: CardDocument[]) {
    for (const document of documents) {
        services.userStorage.values.set(getCardKey(document.card.id), cardFormat.encode(document));
    }
}

/** Builds the real store, not started, over fake services that already hold `documents`. */
export function createTestStore(documents: CardDocument[] = [], services = createFakeServices()) {
    storeDocuments(services, documents);
    return { services, store: createAppStore(services) };
}
