import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { getGridCells } from '../../domain/grid';
import { updateSquare } from '../../domain/square';
import { createAppStore } from '../appStore';

async function createStoreWith(documents, services = createFakeServices()) {
    const store = createAppStore(services);
    await store.saveDocuments(documents);
    return store;
}

const waitForWrites = () => new Promise(setImmediate);
const toGoals = (texts) => texts.map((text) => ({ text }));
const getTexts = (store, { card }) => getGridCells(store.getDocument(card.id)).map(({ square }) => square.text);
const getTitles = (store) => store.state.getState().cards.map(({ title }) => title);

describe('addGoals', () => {
    it('fills the empty squares in order and overwrites none', async () => {
        const document = buildDocument({ goals: ['', 'Kept'] });
        const store = await createStoreWith([document]);
        store.goals.addGoals(document.card.id, toGoals(['Run', 'Swim']));
        expect(getTexts(store, document).slice(0, 4)).toEqual(['Run', 'Kept', 'Swim', '']);
    });

    it('skips the free centre', async () => {
        const document = buildDocument({ size: 5, freeCentre: true, goals: Array(12).fill('Kept') });
        const store = await createStoreWith([document]);
        store.goals.addGoals(document.card.id, toGoals(['Run']));
        expect(getTexts(store, document).slice(12, 14)).toEqual(['', 'Run']);
    });

    it('refuses a read-only card', async () => {
        const document = buildDocument({ goals: [], createdAt: 1 });
        const store = await createStoreWith([document, buildDocument()]);
        expect(store.goals.addGoals(document.card.id, toGoals(['Run']))).toEqual({
            status: 'needsPro',
            assignedGoals: [],
        });
    });

    it.each([{ text: 'a'.repeat(61) }, { text: 'Run', target: 1 }])(
        'adds nothing when the goal %j could not be read back from storage',
        async (invalidGoal) => {
            const document = buildDocument({ goals: [] });
            const store = await createStoreWith([document]);
            const { status } = store.goals.addGoals(document.card.id, [{ text: 'Swim' }, invalidGoal]);
            expect([status, store.getDocument(document.card.id)]).toEqual(['invalid', document]);
        },
    );

    it('keeps a square that was ticked before Undo', async () => {
        const document = buildDocument({ goals: [] });
        const store = await createStoreWith([document]);
        store.goals.addGoalsWithUndo(document.card.id, toGoals(['Run', 'Swim']));
        store.cardActions.editDocument(document.card.id, (current, now) =>
            updateSquare(current, getSquareAt(current, 1).id, { done: true }, now),
        );
        store.state.getState().toast.action.onPress();
        expect(getTexts(store, document).slice(0, 2)).toEqual(['', 'Swim']);
    });
});

describe('startNextPeriod', () => {
    const period = { periodType: 'month', startDate: '2027-01-01', endDate: '2027-01-31' } as const;
    const options = { title: 'New', period, carryOver: 'all' } as const;
    const buildEndedDocument = () =>
        buildDocument({ title: 'Old', startDate: '2026-12-01', endDate: '2026-12-31', createdAt: 1 });

    it('replaces the card of a free user', async () => {
        const ended = buildEndedDocument();
        const store = await createStoreWith([ended]);
        store.goals.startNextPeriod(ended.card.id, options);
        await waitForWrites();
        expect(getTitles(store)).toEqual(['New']);
    });

    it('keeps the old card of a free user when the new one cannot be stored', async () => {
        const ended = buildEndedDocument();
        const services = createFakeServices();
        const store = await createStoreWith([ended], services);
        services.userStorage.writeError = new Error('Disk full');
        store.goals.startNextPeriod(ended.card.id, options);
        await waitForWrites();
        expect(getTitles(store)).toEqual(['New', 'Old']);
    });

    it('keeps the old card of a Pro user', async () => {
        const ended = buildEndedDocument();
        const store = await createStoreWith([ended], createProServices());
        store.goals.startNextPeriod(ended.card.id, options);
        await waitForWrites();
        expect(getTitles(store)).toEqual(['New', 'Old']);
    });

    it('moves the widgets to the new card when they showed the old one', async () => {
        const ended = buildEndedDocument();
        const store = await createStoreWith([ended], createProServices());
        const result = store.goals.startNextPeriod(ended.card.id, options);
        expect(store.state.getState().settings.widgetCardId).toBe(result.cardId);
    });

    it('leaves the widgets on another card', async () => {
        const [ended, other] = [buildEndedDocument(), buildDocument()];
        const store = await createStoreWith([ended, other], createProServices());
        store.goals.startNextPeriod(ended.card.id, options);
        expect(store.state.getState().settings.widgetCardId).toBe(other.card.id);
    });

    it('refuses a read-only card', async () => {
        const ended = buildEndedDocument();
        const store = await createStoreWith([ended, buildDocument()]);
        expect(store.goals.startNextPeriod(ended.card.id, options)).toEqual({ status: 'needsPro' });
    });

    it('refuses an empty title', async () => {
        const ended = buildEndedDocument();
        const store = await createStoreWith([ended]);
        expect(store.goals.startNextPeriod(ended.card.id, { ...options, title: ' ' })).toEqual({
            status: 'invalid',
        });
    });
});
