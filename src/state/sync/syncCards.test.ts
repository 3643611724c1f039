import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { FakeCloud } from '../../../test/fakes/FakeCloudDirectory';
import { FakeSyncStore } from '../../../test/fakes/FakeSyncStore';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { createDevice, editSquare, getSquareOn, launchDevice } from '../../../test/sync/syncDevices';
import { updateSquare } from '../../domain/square';
import { createSyncStateRepository } from '../../sync/syncStateRepository';
import { syncCards } from './syncCards';

const document = buildDocument();
const cardId = document.card.id;
let syncStore;
let device;

const runSync = () => syncCards(syncStore, device, createSyncStateRepository(device.services));

beforeEach(async () => {
    syncStore = new FakeSyncStore();
    device = createDevice(new FakeCloud());
    await device.saveDocuments([document]);
});

it('pushes a card once', async () => {
    await runSync();
    await runSync();

    expect(syncStore.records).toEqual([document]);
});

it('does not push back a change that it pulled', async () => {
    syncStore.records.push(updateSquare(document, getSquareAt(document, 0).id, { done: true }, TEST_TIME + 1));

    await runSync();

    expect(syncStore.records).toHaveLength(1);
});

it('keeps a change made during a push in the queue', async () => {
    syncStore.onTransfer = (operation) => operation === 'push' && editSquare(device, cardId, 0, { done: true });
    await runSync();

    await runSync();

    expect(syncStore.records.map((record) => getSquareAt(record, 0).done)).toEqual([false, true]);
});

it('keeps a change made during a pull', async () => {
    syncStore.records.push(updateSquare(document, getSquareAt(document, 1).id, { done: true }, TEST_TIME + 1));
    syncStore.onTransfer = (operation) => operation === 'pull' && editSquare(device, cardId, 0, { done: true });

    await runSync();

    expect([0, 1].map((index) => getSquareOn(device, cardId, index).done)).toEqual([true, true]);
});

it('pulls a change again after a relaunch when storing it failed', async () => {
    syncStore.records.push(updateSquare(document, getSquareAt(document, 0).id, { done: true }, TEST_TIME + 1));
    device.services.userStorage.writeError = new Error('The disk is full');
    await expect(runSync()).rejects.toThrow('userStorage');
    device.services.userStorage.writeError = null;
    device = launchDevice(device.services);

    await runSync();

    expect(getSquareOn(device, cardId, 0).done).toBe(true);
});
