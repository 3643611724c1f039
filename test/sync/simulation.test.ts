import { getHiddenGoals } from '../../src/domain/grid';
import { TEST_TIME } from '../fakes/FakeSystem';
import { Simulation } from './simulation/Simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 200);

const seeds = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

function getSortedDocuments(device) {
    return device.process.store.getDocuments().sort((first, second) => first.card.id.localeCompare(second.card.id));
}

function expectNoLostWrite({ devices, writeLog }: Simulation) {
    const documents = getSortedDocuments(devices[0]);
    const liveDocuments = documents.filter(({ card }) => card.deletedAt === null);
    const expectedLiveIds = [...writeLog.cardIds].filter((cardId) => !writeLog.deletedCardIds.has(cardId));
    expect(liveDocuments.map(({ card }) => card.id)).toEqual(expectedLiveIds.sort());
    for (const document of liveDocuments) {
        expect(writeLog.findLostWrites(document)).toEqual([]);
        expect(getHiddenGoals(document, document.card)).toEqual([]);
    }
}

function expectConvergence({ devices }: Simulation) {
    const expectedDocuments = getSortedDocuments(devices[0]);
    for (const device of devices) {
        const { cards, settings } = device.process.store.state.getState();
        const photos = device.services.backgroundPhotos.files;
        expect(getSortedDocuments(device)).toEqual(expectedDocuments);
        expect(cards.filter(({ photoUri }) => photoUri !== null && photos.get(photoUri)?.length !== 8)).toEqual([]);
        expect(settings.syncError).toBeNull();
        expect(device.process.sync.state.getState()).toMatchObject({ queuedCardCount: 0, damagedFileCount: 0 });
    }
}

beforeEach(() => jest.useFakeTimers({ now: TEST_TIME, doNotFake: ['setImmediate', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

it.each(seeds)('converges on three devices with no lost write for seed %i', async (seed) => {
    const simulation = new Simulation(seed);

    await simulation.runSchedule();

    expectConvergence(simulation);
    expectNoLostWrite(simulation);
});
