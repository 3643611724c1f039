import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { FakeCloud } from '../../../test/fakes/FakeCloudDirectory';
import { FakeKeyValueStore } from '../../../test/fakes/FakeKeyValueStore';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import {
    advanceDays,
    createDevice,
    createSyncedPair,
    editSquare,
    enableSync,
    getSettings,
    getSquareOn,
    launchDevice,
    listCloudNames,
    syncInOrder,
} from '../../../test/sync/syncDevices';
import { CloudError } from '../../sync/cloudError';

let cloud, phone, other, cardId;

beforeEach(async () => {
    ({ cloud, phone, other, cardId } = await createSyncedPair());
});

describe('turning sync on and off', () => {
    it('touches no file before it is turned on', async () => {
        const device = createDevice(cloud);
        await device.saveDocuments([buildDocument()]);

        await device.sync.syncNow();

        expect(device.services.cloudDirectory).toMatchObject({ readNames: [], writtenNames: [] });
    });

    it('needs Pro', async () => {
        const device = launchDevice(createFakeServices());

        expect(await device.sync.setEnabled(true)).toBe('needsPro');
        expect(getSettings(device).syncEnabled).toBe(false);
    });

    it('merges the cards of both sides', async () => {
        const device = createDevice(cloud);
        await device.saveDocuments([buildDocument()]);

        await syncInOrder(await enableSync(device), phone);

        expect([device, phone].map(({ state }) => state.getState().cards.length)).toEqual([2, 2]);
    });

    it('stays off when the directory picker is cancelled', async () => {
        const directoryPicker = { pickDirectory: async () => false, getDirectoryName: async () => null };
        const device = launchDevice({ ...createProServices(), directoryPicker });

        expect(await device.sync.setEnabled(true)).toBe('cancelled');
        expect(getSettings(device).syncEnabled).toBe(false);
    });

    it('keeps the cards when it is turned off', async () => {
        await other.sync.setEnabled(false);

        expect(launchDevice(other.services).state.getState().cards).toHaveLength(1);
    });

    it('stops uploading when it is turned off during a push', async () => {
        await phone.saveDocuments([buildDocument(), buildDocument()]);
        cloud.listeners.add(() => void phone.sync.setEnabled(false));

        await phone.sync.syncNow();

        expect(listCloudNames(cloud, 'card')).toHaveLength(2);
    });
});

describe('a failure', () => {
    it.each(['signedOut', 'storageFull', 'accessLost'])(
        'with code %s keeps the queue and lastSyncAt and sets syncError',
        async (code) => {
            editSquare(phone, cardId, 0, { done: true });
            advanceDays(1, phone);
            phone.services.cloudDirectory.writeError = new CloudError(code);

            await phone.sync.syncNow();

            expect(getSettings(phone)).toMatchObject({ syncError: code, lastSyncAt: TEST_TIME });
            expect(phone.sync.state.getState().queuedCardCount).toBe(1);
        },
    );

    it('is cleared by the next sync, which uploads the queue after a relaunch', async () => {
        phone.services.network.setOnline(false);
        editSquare(phone, cardId, 0, { done: true });
        await phone.sync.syncNow();
        phone.services.network.setOnline(true);
        const relaunchedPhone = launchDevice(phone.services);

        await syncInOrder(relaunchedPhone, other);

        expect(getSettings(relaunchedPhone).syncError).toBeNull();
        expect(getSquareOn(other, cardId, 0).done).toBe(true);
    });

    it('to write does not stop changes from arriving', async () => {
        editSquare(other, cardId, 0, { done: true });
        editSquare(phone, cardId, 1, { done: true });
        phone.services.cloudDirectory.writeError = new CloudError('storageFull');

        await syncInOrder(other, phone);

        expect(getSquareOn(phone, cardId, 0).done).toBe(true);
    });

    it('to read the device id does not replace the id', async () => {
        const { secureStorage } = phone.services;
        const storedId = secureStorage.read('sync.deviceId');
        const relaunchedPhone = launchDevice(phone.services);
        jest.spyOn(secureStorage, 'read').mockImplementationOnce(() => {
            throw new Error('The keychain is locked');
        });

        await relaunchedPhone.sync.syncNow();

        expect(getSettings(relaunchedPhone).syncError).toBe('unknown');
        expect(secureStorage.read('sync.deviceId')).toBe(storedId);
    });
});

it('leaves lastSyncAt until the cloud has uploaded the files', async () => {
    advanceDays(1, phone);
    phone.services.cloudDirectory.uploadStatus = 'uploading';

    await phone.sync.syncNow();

    expect(getSettings(phone)).toMatchObject({ syncError: null, lastSyncAt: TEST_TIME });
    expect(phone.sync.state.getState().activity).toBe('uploading');
});

describe('when Pro ends', () => {
    beforeEach(async () => {
        editSquare(phone, cardId, 0, { done: true });
        phone.services.billing.setPlan('expired');
        await phone.billing.recheck();
        await syncInOrder(phone, other);
    });

    it('pauses and keeps the local change', () => {
        expect(getSettings(phone)).toMatchObject({ syncEnabled: true, syncError: 'proEnded' });
        expect([phone, other].map((device) => getSquareOn(device, cardId, 0).done)).toEqual([true, false]);
    });

    it('resumes when Pro returns', async () => {
        phone.services.billing.setPlan('yearly');
        await phone.billing.recheck();

        await syncInOrder(phone, other);

        expect(getSquareOn(other, cardId, 0).done).toBe(true);
    });
});

describe('when the account changes', () => {
    let otherCloud;

    function switchAccount() {
        Object.assign(phone.services.cloudDirectory, { accountId: 'account-2', cloud: otherCloud });
    }

    beforeEach(() => {
        otherCloud = new FakeCloud();
    });

    it('pauses and uploads nothing', async () => {
        switchAccount();

        await phone.sync.syncNow();

        expect(getSettings(phone).syncError).toBe('accountChanged');
        expect(otherCloud.files.size).toBe(0);
    });

    it('uploads nothing more when it changes during a push', async () => {
        await phone.saveDocuments([buildDocument(), buildDocument()]);
        cloud.listeners.add(switchAccount);

        await phone.sync.syncNow();

        expect(otherCloud.files.size).toBe(0);
    });

    it('uploads every card once the user accepts the account', async () => {
        switchAccount();

        await phone.sync.acceptAccount();
        await phone.sync.syncNow();

        expect(listCloudNames(otherCloud, 'card')).toHaveLength(1);
    });
});

describe('after a system backup is restored to another phone', () => {
    it("writes its own files, not the old phone's", async () => {
        const secureStorage = createProServices('lifetime').secureStorage;
        const newPhone = launchDevice({ ...phone.services, secureStorage });
        editSquare(newPhone, cardId, 0, { done: true });

        await newPhone.sync.syncNow();

        expect(listCloudNames(cloud, 'card')).toHaveLength(2);
    });

    it('asks first when the backup holds no record of the account', async () => {
        const newPhone = launchDevice({ ...phone.services, installationStorage: new FakeKeyValueStore() });

        await newPhone.sync.syncNow();

        expect(getSettings(newPhone).syncError).toBe('accountChanged');
    });
});

describe('removing the cloud data', () => {
    it("deletes the app's files of every device and no other file", async () => {
        cloud.putFile('notes.txt', 'Not a file of the app');

        await phone.sync.removeCloudData();

        expect([...cloud.files.keys()]).toEqual(['notes.txt']);
    });

    it('turns sync off and keeps the cards', async () => {
        await phone.sync.removeCloudData();

        expect(getSettings(phone)).toMatchObject({ syncEnabled: false, lastSyncAt: null });
        expect(phone.state.getState().cards).toHaveLength(1);
    });

    it('reports that the device is offline', async () => {
        phone.services.network.setOnline(false);

        expect(await phone.sync.removeCloudData()).toBe('offline');
    });
});
