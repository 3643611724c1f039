import { getCardKey } from '../../src/storage/userDataRepository';
import { buildDocument } from '../buildDocument';
import { FakeCloud } from '../fakes/FakeCloudDirectory';
import {
    advanceDays,
    createDevice,
    createSyncedPair,
    type Device,
    editSquare,
    enableSync,
    exportBackupText,
    getSquareOn,
    launchDevice,
    restoreBackupText,
    syncInOrder,
} from './syncDevices';

function relaunchWithCardValue({ services }: Device, cardId: string, value: string) {
    services.userStorage.values.set(getCardKey(cardId), value);
    return launchDevice(services);
}

describe('when only the cloud holds the latest tick', () => {
    const document = buildDocument();
    const cardId = document.card.id;
    let phone;
    let valueBeforeTick;
    let backupBeforeTick;

    beforeEach(async () => {
        phone = createDevice(new FakeCloud());
        await phone.saveDocuments([document]);
        valueBeforeTick = phone.services.userStorage.read(getCardKey(cardId));
        backupBeforeTick = await exportBackupText(phone);
        editSquare(phone, cardId, 0, { done: true });
        await enableSync(phone);
    });

    it('recovers a card whose stored value is damaged', async () => {
        phone = relaunchWithCardValue(phone, cardId, '{"vers');

        await phone.sync.syncNow();

        expect(getSquareOn(phone, cardId, 0).done).toBe(true);
    });

    it('recovers the tick after the storage has reverted to an older value', async () => {
        phone = relaunchWithCardValue(phone, cardId, valueBeforeTick);

        await phone.sync.syncNow();

        expect(getSquareOn(phone, cardId, 0).done).toBe(true);
    });

    it('recovers the tick after a damaged card was restored and edited offline', async () => {
        phone = relaunchWithCardValue(phone, cardId, '{"vers');
        phone.services.network.isOnline = async () => false;
        await phone.sync.syncNow();
        await restoreBackupText(phone, backupBeforeTick);
        advanceDays(1, phone);
        editSquare(phone, cardId, 1, { done: true });
        phone.services.network.isOnline = async () => true;

        await phone.sync.syncNow();

        expect(getSquareOn(phone, cardId, 0).done).toBe(true);
    });
});

describe('when a newer app has stored a card', () => {
    it('does not show the synced copy, whose edits could not be stored', async () => {
        const { phone, cardId } = await createSyncedPair();
        const olderApp = relaunchWithCardValue(phone, cardId, '{"version":2}');

        await olderApp.sync.syncNow();

        expect(olderApp.state.getState().cards).toEqual([]);
    });

    it("merges another device's edit once the card is readable again", async () => {
        const { phone, other, cardId } = await createSyncedPair();
        advanceDays(2, phone);
        editSquare(phone, cardId, 1, { done: true });
        const readableValue = phone.services.userStorage.read(getCardKey(cardId));
        editSquare(other, cardId, 0, { done: true });
        await syncInOrder(other, relaunchWithCardValue(phone, cardId, '{"version":2}'));
        const updatedApp = relaunchWithCardValue(phone, cardId, readableValue);

        await updatedApp.sync.syncNow();

        expect(getSquareOn(updatedApp, cardId, 0).done).toBe(true);
    });
});

it('keeps a restored card when its older tombstone arrives and its copy cannot be stored', async () => {
    const { cloud, phone, cardId } = await createSyncedPair();
    const backupText = await exportBackupText(phone);
    phone.cardActions.deleteCard(cardId);
    await phone.sync.syncNow();
    const newPhone = createDevice(cloud);
    advanceDays(1, newPhone);
    await restoreBackupText(newPhone, backupText);
    const { userStorage } = newPhone.services;
    const { write } = userStorage;
    userStorage.write = (key, value) =>
        userStorage.values.has(key) ? write(key, value) : Promise.reject(new Error('No space for a new key'));

    await enableSync(newPhone);

    expect(launchDevice(newPhone.services).state.getState().cards).toHaveLength(1);
});
