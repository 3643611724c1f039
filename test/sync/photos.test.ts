import { createPurgedDocument } from '../../src/domain/tombstone';
import { createTestId } from '../fakes/FakeSystem';
import { createJpegBytes, createSyncedPair, listCloudNames, syncInOrder } from './syncDevices';

let pair;
let photoUri;
let photoName;
let photoBytes;

const getPhotos = (device) => device.services.backgroundPhotos.files;

function setPhoto(device) {
    const fileName = `${createTestId()}.jpg`;
    getPhotos(device).set(fileName, photoBytes);
    device.cardActions.updateStyle(pair.cardId, { photoUri: fileName });
    return fileName;
}

beforeEach(async () => {
    pair = await createSyncedPair();
    photoBytes = createJpegBytes();
    photoUri = setPhoto(pair.phone);
    await pair.phone.sync.syncNow();
    [photoName] = listCloudNames(pair.cloud, 'photo');
});

it("copies a card's photo to the other device", async () => {
    await pair.other.sync.syncNow();

    expect(getPhotos(pair.other).get(photoUri)).toEqual(photoBytes);
});

it('keeps one copy of a photo in the cloud', async () => {
    await syncInOrder(pair.other, pair.other, pair.phone);

    expect(listCloudNames(pair.cloud, 'photo')).toEqual([photoName]);
});

it('notifies subscribers when a photo arrives after its card', async () => {
    pair.cloud.files.delete(photoName);
    await pair.other.sync.syncNow();
    const listener = jest.fn();
    pair.other.subscribeToDocuments(listener);

    await syncInOrder(pair.phone, pair.other);

    expect(listener).toHaveBeenCalledTimes(1);
});

it('does not store a partial photo', async () => {
    pair.cloud.putFile(photoName, photoBytes.slice(0, 4));

    await pair.other.sync.syncNow();

    expect(getPhotos(pair.other).size).toBe(0);
});

it('uploads a partial photo again', async () => {
    pair.cloud.putFile(photoName, photoBytes.slice(0, 4));

    await pair.phone.sync.syncNow();

    expect(pair.cloud.files.get(photoName).bytes).toEqual(photoBytes);
});

it('reads a file that is not a JPEG once and does not store it', async () => {
    pair.cloud.putFile(photoName, '<script>');

    await syncInOrder(pair.other, pair.other);

    expect(getPhotos(pair.other).size).toBe(0);
    expect(pair.other.services.cloudDirectory.readNames.filter((name) => name === photoName)).toHaveLength(1);
});

it('removes a replaced photo from the cloud', async () => {
    setPhoto(pair.phone);

    await pair.phone.sync.syncNow();

    expect(listCloudNames(pair.cloud, 'photo')).toEqual([expect.not.stringContaining(photoUri.slice(0, 36))]);
});

it("removes another device's photo of a purged card from the cloud", async () => {
    await pair.other.saveDocuments([createPurgedDocument(pair.cardId, pair.other.services.system.time)]);

    await pair.other.sync.syncNow();

    expect(listCloudNames(pair.cloud, 'photo')).toEqual([]);
});
