import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { getHiddenGoals } from '../../src/domain/grid';
import { getProgress } from '../../src/domain/progress';
import { isPurged } from '../../src/domain/tombstone';
import { createAppStore } from '../../src/state/appStore';
import { cardFormat } from '../../src/storage/schemas';
import { createProServices } from '../fakes/createProServices';
import { ACTIONS } from './randomActions';

const ACTION_COUNT = 10_000;
const SEED = 2027;

/** Returns a description of each invariant that the store breaks. */
function findViolations(store, services, changedDocuments) {
    const { cards, settings, unreadableValues } = store.state.getState();
    const widgetDocument = store.getDocument(settings.widgetCardId);
    const snapshot = JSON.parse(services.widgetHost.snapshotText);
    const squares = changedDocuments.flatMap((document) => document.squares);
    const invariants = {
        'every stored value is readable': unreadableValues.length === 0,
        'every card passes its schema': changedDocuments.every(
            (document) => cardFormat.decode(cardFormat.encode(document)).status === 'ok',
        ),
        'no goal is outside its grid': changedDocuments.every(
            (document) => isPurged(document) || getHiddenGoals(document, document.card).length === 0,
        ),
        'no empty square is done': squares.every((square) => square.text !== '' || !square.done),
        'doneAt is set exactly when done': squares.every((square) => square.done === (square.doneAt !== null)),
        'the list holds the live cards':
            cards.length === store.getDocuments().filter(({ card }) => card.deletedAt === null).length,
        'the widget card is live':
            cards.length === 0 ? settings.widgetCardId === null : widgetDocument?.card.deletedAt === null,
        'the snapshot shows the widget card':
            !widgetDocument || snapshot.doneCount === getProgress(widgetDocument).doneCount,
    };
    return Object.keys(invariants).filter((description) => !invariants[description]);
}

it('keeps every invariant and acknowledged change through 10,000 actions with restarts and failing writes', async () => {
    jest.useFakeTimers();
    const [randomNumbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed: SEED, numRuns: 1 });
    const pick = (items) => items[randomNumbers.next().value % items.length];
    const happensOnceIn = (count) => randomNumbers.next().value % count === 0;
    jest.spyOn(Math, 'random').mockImplementation(() => (randomNumbers.next().value % 1000) / 1000);

    const services = createProServices('lifetime');
    /** Per card, the last acknowledged document and every later one. A restart must find one of them. */
    const acceptableDocuments = new Map();
    let changedDocuments = [];
    let store;
    let stopStore = () => {};

    function restartApp() {
        stopStore();
        store = createAppStore(services);
        for (const [cardId, documents] of acceptableDocuments) {
            const loadedDocument = store.getDocument(cardId);
            if (!documents.some((document) => isDeepStrictEqual(document, loadedDocument))) {
                expect(loadedDocument).toEqual(documents[0]);
            }
            acceptableDocuments.set(cardId, [loadedDocument]);
        }
        store.subscribeToDocuments((changes) => {
            for (const { document } of changes) {
                changedDocuments.push(document);
                acceptableDocuments.set(document.card.id, [
                    ...(acceptableDocuments.get(document.card.id) ?? [undefined]),
                    document,
                ]);
            }
        });
        stopStore = store.start();
    }

    restartApp();
    for (let step = 0; step < ACTION_COUNT; step++) {
        if (happensOnceIn(10)) services.userStorage.writeError = happensOnceIn(4) ? new Error('ENOSPC') : null;
        if (happensOnceIn(100)) restartApp();
        pick(ACTIONS)({ store, services, pick });
        await jest.advanceTimersByTimeAsync(pick([0, 0, 0, 5000]));

        expect({ step, violations: findViolations(store, services, changedDocuments) }).toEqual({
            step,
            violations: [],
        });
        changedDocuments = [];
        if (!store.state.getState().hasSaveFailure) {
            for (const [cardId, documents] of acceptableDocuments) acceptableDocuments.set(cardId, documents.slice(-1));
        }
    }
}, 300_000);
