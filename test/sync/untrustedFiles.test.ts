import { cardFileFormat } from '../../src/sync/fileFormats';
import { formatCardFileName } from '../../src/sync/fileNames';
import { MAX_CARD_FILE_BYTES } from '../../src/sync/limits';
import { buildDocument } from '../buildDocument';
import { createTestId } from '../fakes/FakeSystem';
import { createSyncedPair, editSquare, getSettings, getSquareOn, listCloudNames, syncInOrder } from './syncDevices';

const NEWER_FILE = '{"version":99}';
let pair;

function putCardFile(content, cardId = pair.cardId) {
    const name = formatCardFileName(cardId, createTestId());
    pair.cloud.putFile(name, content);
    return name;
}

function encodeWithCardFields(cardFields) {
    const { card, squares } = pair.document;
    return cardFileFormat.encode({ card: { ...card, updatedAt: card.updatedAt + 1, ...cardFields }, squares });
}

beforeEach(async () => {
    pair = await createSyncedPair();
});

it.each([
    ['is empty', () => ''],
    ['is truncated', () => encodeWithCardFields({ title: 'Changed' }).slice(0, 500)],
    ['is not UTF-8', () => Uint8Array.of(0xff, 0xfe, 0x00)],
    ['has a title over the limit', () => encodeWithCardFields({ title: 'a'.repeat(41) })],
    ['has a path as its photoUri', () => encodeWithCardFields({ photoUri: '../../settings.jpg' })],
    ['has a timestamp that an edit would overflow', () => encodeWithCardFields({ updatedAt: 253_402_300_799_999 })],
    ['has an order that a new card would overflow', () => encodeWithCardFields({ order: Number.MIN_SAFE_INTEGER })],
    ['holds another card than its name says', () => cardFileFormat.encode(buildDocument())],
])('skips and counts a file that %s', async (_, createContent) => {
    const { phone, document } = pair;
    putCardFile(createContent());

    await phone.sync.syncNow();

    expect(phone.getDocuments()).toEqual([document]);
    expect(phone.sync.state.getState().damagedFileCount).toBe(1);
    expect(getSettings(phone).syncError).toBeNull();
});

it('refuses a file over the size limit without reading it', async () => {
    putCardFile(new Uint8Array(MAX_CARD_FILE_BYTES + 1));

    await pair.phone.sync.syncNow();

    expect(pair.phone.services.cloudDirectory.readNames).toEqual([]);
});

it('reads a damaged file only once', async () => {
    const name = putCardFile('{');

    await syncInOrder(pair.phone, pair.phone);

    expect(pair.phone.services.cloudDirectory.readNames).toEqual([name]);
});

it('does not read files with other names', async () => {
    ['notes.txt', `../${formatCardFileName(pair.cardId, createTestId())}`].forEach((name) =>
        pair.cloud.putFile(name, ''),
    );

    await pair.phone.sync.syncNow();

    expect(pair.phone.services.cloudDirectory.readNames).toEqual([]);
});

it('rewrites its own damaged file', async () => {
    const { cloud, phone, document } = pair;
    const [name] = listCloudNames(cloud, 'card');
    cloud.putFile(name, '{');

    await phone.sync.syncNow();

    expect(new TextDecoder().decode(cloud.files.get(name).bytes)).toBe(cardFileFormat.encode(document));
});

it('reports a file from a newer version and still syncs the rest', async () => {
    const { phone, other, cardId } = pair;
    putCardFile(NEWER_FILE, createTestId());
    editSquare(other, cardId, 0, { done: true });

    await syncInOrder(other, phone);

    expect(getSettings(phone).syncError).toBe('newerVersion');
    expect(getSquareOn(phone, cardId, 0).done).toBe(true);
});

it('does not overwrite its own file from a newer version', async () => {
    const { cloud, phone, cardId } = pair;
    const [name] = listCloudNames(cloud, 'card');
    cloud.putFile(name, NEWER_FILE);
    editSquare(phone, cardId, 0, { done: true });

    await phone.sync.syncNow();

    expect(new TextDecoder().decode(cloud.files.get(name).bytes)).toBe(NEWER_FILE);
});

describe('when reading one file fails', () => {
    let secondDocument;

    beforeEach(async () => {
        secondDocument = buildDocument();
        putCardFile(cardFileFormat.encode(secondDocument), secondDocument.card.id);
        putCardFile(encodeWithCardFields({ title: 'Changed' }));
        jest.spyOn(pair.phone.services.cloudDirectory, 'readFile').mockRejectedValueOnce(new Error('Timed out'));
        await pair.phone.sync.syncNow();
    });

    it('reports it and merges the other files', () => {
        expect(getSettings(pair.phone).syncError).toBe('fileFailed');
        expect(pair.phone.getDocument(pair.cardId).card.title).toBe('Changed');
    });

    it('reads it again in the next sync', async () => {
        await pair.phone.sync.syncNow();

        expect(pair.phone.getDocument(secondDocument.card.id)).toEqual(secondDocument);
    });
});

it('rewrites its own damaged file even when another file holds the card', async () => {
    const { cloud, phone, other, cardId } = pair;
    const [name] = listCloudNames(cloud, 'card');
    editSquare(other, cardId, 0, { done: true });
    await other.sync.syncNow();
    cloud.putFile(name, '{');

    await syncInOrder(phone, other);

    expect(other.sync.state.getState().damagedFileCount).toBe(0);
});
