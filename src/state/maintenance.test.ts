import { buildDocument } from '../../test/buildDocument';
import { createTestStore } from '../../test/createTestStore';
import { TEST_TIME } from '../../test/fakes/FakeSystem';
import { createPurgedDocument, TOMBSTONE_RETENTION_MS } from '../domain/tombstone';
import { SAVE_RETRY_INTERVAL_MS, startMaintenance } from './maintenance';

beforeEach(() => jest.useFakeTimers());

function startStore(documents = []) {
    const { store, services } = createTestStore(documents);
    startMaintenance(store, services.system);
    return { store, services };
}

it('purges the content of a card deleted 30 days ago', () => {
    const { card } = buildDocument({ deletedAt: TEST_TIME - TOMBSTONE_RETENTION_MS });
    const { services } = startStore([buildDocument({ id: card.id, deletedAt: card.deletedAt })]);
    expect(createTestStore([], services).store.getDocuments()).toEqual([createPurgedDocument(card.id, card.deletedAt)]);
});

it('keeps a tombstone that is younger than 30 days', () => {
    const document = buildDocument({ deletedAt: TEST_TIME - TOMBSTONE_RETENTION_MS + 1 });
    expect(startStore([document]).store.getDocuments()).toEqual([document]);
});

it('reads the date again on returning to the foreground', () => {
    const { store, services } = startStore();
    services.system.time = new Date(2027, 1, 1, 0, 30).getTime();
    services.system.setForeground(true);
    expect(store.state.getState().today).toBe('2027-02-01');
});

it('retries a failed save until it succeeds', async () => {
    const { store, services } = startStore();
    const document = buildDocument();
    services.userStorage.writeError = new Error('ENOSPC');
    await store.saveDocuments([document]);
    await jest.advanceTimersByTimeAsync(2 * SAVE_RETRY_INTERVAL_MS);
    services.userStorage.writeError = null;
    await jest.advanceTimersByTimeAsync(SAVE_RETRY_INTERVAL_MS);
    expect(createTestStore([], services).store.getDocuments()).toEqual([document]);
});
