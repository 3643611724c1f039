import { buildDocument, getSquareAt, JANUARY_DETAILS } from '../../test/buildDocument';
import { createTestStore } from '../../test/createTestStore';
import { createProServices } from '../../test/fakes/createProServices';
import { getCardKey } from '../storage/userDataRepository';

describe('a tick', () => {
    function tickAmongCards(cardCount) {
        const documents = Array.from({ length: cardCount }, () => buildDocument());
        const { store, services } = createTestStore(documents, createProServices());
        const [document] = documents;
        services.userStorage.writtenKeys = [];
        const tick = () => store.squareActions.toggleSquare(document.card.id, getSquareAt(document, 0).id);
        return { store, services, cardId: document.card.id, tick };
    }

    it('writes one card', () => {
        const { services, cardId, tick } = tickAmongCards(20);
        tick();
        expect(services.userStorage.writtenKeys).toEqual([getCardKey(cardId)]);
    });

    it('does not rebuild the list of cards', () => {
        const { store, tick } = tickAmongCards(20);
        const { cards } = store.state.getState();
        tick();
        expect(store.state.getState().cards).toBe(cards);
    });

    it('reaches later listeners when one throws', () => {
        const { store, tick } = tickAmongCards(1);
        const listener = jest.fn();
        store.subscribeToDocuments(() => {
            throw new Error('Listener failure');
        });
        store.subscribeToDocuments(listener);
        tick();
        expect(listener).toHaveBeenCalledTimes(1);
    });
});

describe('an unreadable card', () => {
    const document = buildDocument();
    const key = getCardKey(document.card.id);

    it('is no longer reported once a sync or a restore has replaced its damaged value', async () => {
        const services = createProServices();
        services.userStorage.values.set(key, '{');
        const { store } = createTestStore([], services);
        await store.saveDocuments([document]);
        expect(store.state.getState().unreadableValues).toEqual([]);
    });
});

describe('the list and the widget card', () => {
    function createCards(titles) {
        const { store, services } = createTestStore([], createProServices());
        const cardIds = titles.map((title) => {
            services.system.time += 1000;
            return store.cardActions.createCard({ ...JANUARY_DETAILS, title }).cardId;
        });
        return { store, cardIds };
    }

    it('lists a new card first', () => {
        const { store } = createCards(['First', 'Second']);
        expect(store.state.getState().cards.map((card) => card.title)).toEqual(['Second', 'First']);
    });

    it('keeps the first card as the widget card', () => {
        const { store, cardIds } = createCards(['First', 'Second']);
        expect(store.state.getState().settings.widgetCardId).toBe(cardIds[0]);
    });

    it('gives the widget to the most recent card when its card is deleted', () => {
        const { store, cardIds } = createCards(['First', 'Second', 'Third']);
        store.cardActions.deleteCard(cardIds[0]);
        expect(store.state.getState().settings.widgetCardId).toBe(cardIds[2]);
    });
});
