import { updateSquare } from '../src/domain/square';
import { selectDefaultTheme, selectEffectiveStyle } from '../src/state/appState';
import { createAppStore } from '../src/state/appStore';
import { buildDocument, getSquareAt, JANUARY_DETAILS } from './buildDocument';
import { createFakeServices } from './fakes/createFakeServices';
import { createProServices } from './fakes/createProServices';
import { createTestId, TEST_TIME } from './fakes/FakeSystem';

const PHOTO_NAME = `${createTestId()}.jpg`;
const ENDED_PERIOD = { startDate: '2026-12-01', endDate: '2026-12-31' };

const markFirstSquareDone = (document, now) => updateSquare(document, getSquareAt(document, 0).id, { done: true }, now);

async function createStoreWithCards(services, ...cardOptions) {
    const appStore = createAppStore(services);
    const documents = cardOptions.map((options, index) => buildDocument({ createdAt: TEST_TIME + index, ...options }));
    await appStore.saveDocuments(documents);
    return { appStore, actions: appStore.cardActions, documents, cardIds: documents.map(({ card }) => card.id) };
}

/** Creates the cards in order as a Pro user, then lets the subscription expire. */
async function createLapsedStore(...cardOptions) {
    const services = createProServices();
    const context = await createStoreWithCards(services, ...cardOptions);
    const setPlan = async (plan) => {
        services.billing.setPlan(plan);
        await context.appStore.billing.recheck();
    };
    await setPlan('expired');
    return { ...context, setPlan };
}

describe('a free user', () => {
    const createFreeStore = (...cardOptions) => createStoreWithCards(createFakeServices(), ...cardOptions);

    it('can create a first card', async () => {
        const { actions } = await createFreeStore();
        expect(actions.createCard(JANUARY_DETAILS).status).toBe('applied');
    });

    it.each([
        ['current', {}],
        ['ended', ENDED_PERIOD],
    ])('cannot create a card beside one that is %s', async (_, period) => {
        const { actions, appStore } = await createFreeStore(period);
        expect(actions.createCard(JANUARY_DETAILS).status).toBe('needsPro');
        expect(appStore.state.getState().cards).toHaveLength(1);
    });

    it('can create a card after deleting the only one', async () => {
        const { actions, cardIds } = await createFreeStore({});
        actions.deleteCard(cardIds[0]);
        expect(actions.createCard(JANUARY_DETAILS).status).toBe('applied');
    });

    it('can save a free theme', async () => {
        const { actions, cardIds } = await createFreeStore({});
        expect(actions.updateStyle(cardIds[0], { themeId: 'mint' })).toBe('applied');
    });

    it.each([{ themeId: 'dusk' }, { photoUri: PHOTO_NAME }])('cannot save the style %j', async (style) => {
        const { actions, appStore, cardIds, documents } = await createFreeStore({});
        expect(actions.updateStyle(cardIds[0], style)).toBe('needsPro');
        expect(appStore.getDocument(cardIds[0])).toEqual(documents[0]);
    });

    it('cannot choose a premium default theme', async () => {
        const { actions } = await createFreeStore();
        expect(actions.setDefaultTheme('dusk')).toBe('needsPro');
    });
});

describe('a Pro user', () => {
    it('can create a second card', async () => {
        const { actions } = await createStoreWithCards(createProServices(), {});
        expect(actions.createCard(JANUARY_DETAILS).status).toBe('applied');
    });

    it('can save a premium theme and a photo on an older card', async () => {
        const { actions, cardIds } = await createStoreWithCards(createProServices(), {}, {});
        expect(actions.updateStyle(cardIds[0], { themeId: 'dusk', photoUri: PHOTO_NAME })).toBe('applied');
    });
});

describe('after a lapse', () => {
    it.each([
        ['the last created', [{}, {}], ['needsPro', 'applied']],
        ['the last created that has not ended', [{}, ENDED_PERIOD], ['applied', 'needsPro']],
        ['the last created when all have ended', [ENDED_PERIOD, ENDED_PERIOD], ['needsPro', 'applied']],
    ])('the only editable card is %s', async (_, cardOptions, expectedResults) => {
        const { actions, cardIds } = await createLapsedStore(...cardOptions);
        expect(cardIds.map((cardId) => actions.editDocument(cardId, markFirstSquareDone))).toEqual(expectedResults);
    });

    it('refuses to rename a read-only card', async () => {
        const { actions, cardIds } = await createLapsedStore({}, {});
        expect(actions.updateDetails(cardIds[0], { ...JANUARY_DETAILS, title: 'Renamed' })).toBe('needsPro');
    });

    it('can delete a read-only card', async () => {
        const { actions, appStore, cardIds } = await createLapsedStore({}, {});
        actions.deleteCard(cardIds[0]);
        expect(appStore.state.getState().cards.map(({ id }) => id)).toEqual([cardIds[1]]);
    });

    it('makes the next card editable when the most recent one is deleted', async () => {
        const { actions, cardIds } = await createLapsedStore({}, {});
        actions.deleteCard(cardIds[1]);
        expect(actions.editDocument(cardIds[0], markFirstSquareDone)).toBe('applied');
    });

    it('removes no data', async () => {
        const { appStore, documents } = await createLapsedStore({ themeId: 'dusk', photoUri: PHOTO_NAME }, {});
        expect(appStore.getDocuments()).toEqual(documents);
    });

    it('renders a premium card in the default theme without its photo', async () => {
        const { actions, appStore, documents } = await createLapsedStore({ themeId: 'dusk', photoUri: PHOTO_NAME });
        actions.setDefaultTheme('mint');
        const style = selectEffectiveStyle(appStore.state.getState(), documents[0].card);
        expect(style).toMatchObject({ theme: { id: 'mint' }, photo: null });
    });

    it('uses Ink when the default theme is premium too', async () => {
        const { appStore } = await createLapsedStore();
        await appStore.updateSettings({ defaultThemeId: 'volt' });
        expect(selectDefaultTheme(appStore.state.getState()).id).toBe('ink');
    });

    it('can remove a photo', async () => {
        const { actions, cardIds } = await createLapsedStore({ photoUri: PHOTO_NAME });
        expect(actions.updateStyle(cardIds[0], { photoUri: null })).toBe('applied');
    });

    it('renders the kept theme and photo again on a new purchase', async () => {
        const { appStore, documents, setPlan } = await createLapsedStore({ themeId: 'dusk', photoUri: PHOTO_NAME });
        await setPlan('monthly');
        const style = selectEffectiveStyle(appStore.state.getState(), documents[0].card);
        expect(style).toMatchObject({ theme: { id: 'dusk' }, photo: { fileName: PHOTO_NAME } });
    });
});
