import { restoreDocument } from '../../src/domain/mergeIncoming';
import { createPurgedDocument } from '../../src/domain/tombstone';
import { buildDocument } from '../buildDocument';
import { FakeCloud } from '../fakes/FakeCloudDirectory';
import {
    advanceDays,
    createDevice,
    createSyncedPair,
    editSquare,
    enableSync,
    getSquareOn,
    launchDevice,
    listCloudNames,
    syncInOrder,
} from './syncDevices';

const listTitles = (device) => device.state.getState().cards.map((card) => card.title);

async function purgeCard(device, cardId) {
    await device.saveDocuments([createPurgedDocument(cardId, device.getDocument(cardId).card.deletedAt)]);
}

describe('when pull fails', () => {
    it('deletes nothing', async () => {
        const { phone, document, cardId } = await createSyncedPair();
        phone.services.cloudDirectory.error = new Error('The listing failed');

        await phone.sync.syncNow();

        expect(phone.getDocument(cardId)).toBe(document);
    });

    it('uploads the local cards once it works again', async () => {
        const { phone, other } = await createSyncedPair();
        await phone.saveDocuments([buildDocument({ title: 'Second', order: -1 })]);
        phone.services.cloudDirectory.error = new Error('The listing failed');
        await phone.sync.syncNow();

        phone.services.cloudDirectory.error = null;
        await syncInOrder(phone, other);

        expect(listTitles(other)).toEqual(['Second', 'January reset']);
    });
});

describe('when the directory has become empty', () => {
    it('deletes nothing', async () => {
        const { cloud, other } = await createSyncedPair();
        cloud.files.clear();

        await other.sync.syncNow();

        expect(listTitles(other)).toEqual(['January reset']);
    });

    it('uploads the local cards, also those that another device made', async () => {
        const { cloud, other } = await createSyncedPair();
        cloud.files.clear();

        await other.sync.syncNow();

        expect(listTitles(await enableSync(createDevice(cloud)))).toEqual(['January reset']);
    });
});

it('deletes a card on both devices when one reconnects 45 days after the deletion', async () => {
    const { phone, other, cardId } = await createSyncedPair();
    phone.cardActions.deleteCard(cardId);
    await phone.sync.syncNow();
    advanceDays(45, phone, other);
    await purgeCard(phone, cardId);
    editSquare(other, cardId, 0, { done: true });

    await syncInOrder(phone, other, phone);

    expect([listTitles(phone), listTitles(other)]).toEqual([[], []]);
});

it('leaves no goal of a purged card in the file of a device that never returns', async () => {
    const { cloud, phone, other, cardId } = await createSyncedPair();
    editSquare(other, cardId, 0, { done: true });
    await other.sync.syncNow();
    phone.cardActions.deleteCard(cardId);
    await purgeCard(phone, cardId);

    await phone.sync.syncNow();

    const texts = listCloudNames(cloud, 'card').map((name) => new TextDecoder().decode(cloud.files.get(name).bytes));
    expect(texts).toEqual([expect.not.stringContaining('Goal')]);
});

it("delivers Monday's offline edit on Friday to a device that synced on Thursday", async () => {
    const { phone, other, cardId } = await createSyncedPair();
    editSquare(phone, cardId, 0, { text: 'Written on Monday' });
    advanceDays(3, phone, other);
    editSquare(other, cardId, 1, { text: 'Written on Thursday' });
    await other.sync.syncNow();
    advanceDays(1, phone, other);

    await syncInOrder(phone, other);

    expect(getSquareOn(other, cardId, 0).text).toBe('Written on Monday');
});

it('keeps a card restored from a backup when its older tombstone arrives afterwards', async () => {
    const { cloud, phone, document, cardId } = await createSyncedPair();
    phone.cardActions.deleteCard(cardId);
    await phone.sync.syncNow();
    const newPhone = createDevice(cloud);
    advanceDays(1, newPhone);
    await newPhone.saveDocuments([restoreDocument(document, newPhone.getDocument, newPhone.services.system.time)]);

    await syncInOrder(await enableSync(newPhone), phone);

    expect([listTitles(newPhone), listTitles(phone)]).toEqual([['January reset'], ['January reset']]);
});

describe('with 1,000 cards', () => {
    const documents = Array.from({ length: 1000 }, (_, order) => buildDocument({ order }));
    const cardId = documents[500].card.id;
    let phone;
    let other;

    beforeAll(async () => {
        const cloud = new FakeCloud();
        phone = createDevice(cloud);
        await phone.saveDocuments(documents);
        await enableSync(phone);
        other = await enableSync(createDevice(cloud));
    });

    beforeEach(async () => {
        await syncInOrder(phone, other);
        for (const { services } of [phone, other]) {
            services.cloudDirectory.readNames = [];
            services.cloudDirectory.writtenNames = [];
            services.installationStorage.writtenKeys = [];
        }
    });

    it('brings every card to a new device', () => {
        expect(other.state.getState().cards).toHaveLength(1000);
    });

    it('uploads one file for one tick, across both devices', async () => {
        editSquare(phone, cardId, 0, { done: true });

        await syncInOrder(phone, other, phone);

        expect(phone.services.cloudDirectory).toMatchObject({ writtenNames: [expect.any(String)], readNames: [] });
        expect(other.services.cloudDirectory).toMatchObject({ writtenNames: [], readNames: [expect.any(String)] });
    });

    it('stores one cursor entry for one tick', async () => {
        editSquare(phone, cardId, 1, { done: true });

        await phone.sync.syncNow();

        expect(phone.services.installationStorage.writtenKeys).toHaveLength(1);
    });

    it('reads and writes no file in an idle sync', async () => {
        await phone.sync.syncNow();

        expect(phone.services.cloudDirectory).toMatchObject({ writtenNames: [], readNames: [] });
    });

    it('reads and writes no file in an idle sync after a relaunch', async () => {
        await launchDevice(other.services).sync.syncNow();

        expect(other.services.cloudDirectory).toMatchObject({ writtenNames: [], readNames: [] });
    });
});
