import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { buildDocument, getSquareAt } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTestId, TEST_TIME } from '../../../test/fakes/FakeSystem';
import { getGridCells } from '../../domain/grid';
import { findOnlyEditableCard } from '../../domain/restorePlan';
import { updateSquare } from '../../domain/square';
import { normalizeLine } from '../../domain/text';
import { encodeBackup, MAX_BACKUP_BYTES } from '../../storage/backupFormat';
import { getCardKey } from '../../storage/userDataRepository';
import { createAppStore } from '../appStore';

const PHOTO = { fileName: `${createTestId()}.jpg`, bytes: new Uint8Array([255, 216, 255, 217]) };

async function createDevice(documents = []) {
    const services = createFakeServices();
    const store = createAppStore(services);
    await store.saveDocuments(documents);
    return { services, store };
}

const encodeDocuments = (documents, photos = []) => encodeBackup({ createdAt: TEST_TIME, documents, photos });
const getTitles = (store) =>
    store.state
        .getState()
        .cards.map(({ title }) => title)
        .sort();
const editSquare = (document, index, changes, now) =>
    updateSquare(document, getSquareAt(document, index).id, changes, now);

async function chooseText({ services, store }, text) {
    services.backupFiles.setPickedText(text);
    await store.backup.chooseFile();
    return store.backup.state.getState().chosenFile;
}

async function restoreText(device, text) {
    await chooseText(device, text);
    return device.store.backup.restoreChosenFile();
}

async function exportText({ services, store }) {
    await store.backup.exportBackup();
    return services.backupFiles.exportedFiles.at(-1).text;
}

describe('export', () => {
    it('names the file by its date', async () => {
        const device = await createDevice([buildDocument()]);
        await device.store.backup.exportBackup();
        expect(device.services.backupFiles.exportedFiles[0].fileName).toBe('daubly-backup-2027-01-10.json');
    });

    it('omits deleted cards', async () => {
        const device = await createDevice([buildDocument(), buildDocument({ title: 'Secret', deletedAt: TEST_TIME })]);
        expect(await exportText(device)).not.toContain('Secret');
    });

    it('exports a card whose photo is missing', async () => {
        const { store } = await createDevice([buildDocument({ photoUri: PHOTO.fileName })]);
        expect(await store.backup.exportBackup()).toBe('shared');
    });

    it('refuses a backup that would be too large to restore', async () => {
        const { services, store } = await createDevice([buildDocument({ photoUri: PHOTO.fileName })]);
        await services.backgroundPhotos.writePhoto(PHOTO.fileName, new Uint8Array(MAX_BACKUP_BYTES));
        expect(await store.backup.exportBackup()).toBe('tooLarge');
    });

    it('reports a failed write', async () => {
        const { services, store } = await createDevice([buildDocument()]);
        services.backupFiles.exportError = new Error('Disk full');
        expect(await store.backup.exportBackup()).toBe('failed');
    });
});

it('restores every card and photo of an export without loss', async () => {
    const createText = (maxLength) => fc.string({ unit: 'binary', maxLength });
    const square = fc.record({
        text: createText(60).map(normalizeLine),
        note: createText(200),
        target: fc.option(fc.integer({ min: 2, max: 999_999 })),
        count: fc.nat(999_999),
        done: fc.boolean(),
        isPrivate: fc.boolean(),
    });
    const card = fc.record({
        fields: fc.record({ title: createText(40), order: fc.integer(), photoOpacity: fc.nat(100) }),
        shape: fc.constantFrom({ size: 3 }, { size: 4 }, { size: 5 }, { size: 5, freeCentre: true }),
        squares: fc.array(square, { minLength: 25, maxLength: 25 }),
        photo: fc.option(fc.uint8Array({ maxLength: 300 })),
    });
    const getSnapshot = ({ services, store }) => ({
        documents: store.state.getState().cards.map((card) => ({
            card: { ...card, restoredAt: null },
            squares: store.getDocument(card.id).squares,
        })),
        photos: services.backgroundPhotos.files,
    });

    await fc.assert(
        fc.asyncProperty(fc.array(card, { minLength: 1, maxLength: 4 }), async (cards) => {
            const source = await createDevice();
            for (const { fields, shape, squares, photo } of cards) {
                const photoUri = photo && `${createTestId()}.jpg`;
                if (photo) await source.services.backgroundPhotos.writePhoto(photoUri, photo);
                let document = buildDocument({ ...fields, ...shape, photoUri });
                for (const { index } of getGridCells(document).filter((cell) => !cell.isFree)) {
                    document = editSquare(document, index, squares[index], TEST_TIME + index);
                }
                await source.store.saveDocuments([document]);
            }
            const target = await createDevice();
            await restoreText(target, await exportText(source));
            const relaunched = { services: target.services, store: createAppStore(target.services) };
            expect(getSnapshot(relaunched)).toEqual(getSnapshot(source));
        }),
        { seed: 7, numRuns: 40 },
    );
});

describe('merge', () => {
    it('changes nothing before the preview is confirmed', async () => {
        const device = await createDevice();
        await chooseText(device, encodeDocuments([buildDocument()]));
        expect(device.services.userStorage.writtenKeys).toEqual([]);
    });

    it('previews what happens to each card', async () => {
        const [added, deleted, outdated, current] = [1, 2, 3, 4].map(() => buildDocument());
        const device = await createDevice([deleted, outdated, current]);
        device.store.cardActions.deleteCard(deleted.card.id);
        const edited = editSquare(outdated, 0, { done: true }, TEST_TIME + 5);
        const { preview } = await chooseText(device, encodeDocuments([added, deleted, edited, current]));
        expect(preview.steps.map(({ change }) => change)).toEqual(['added', 'recreated', 'updated', 'unchanged']);
    });

    it('keeps the newer version of each square', async () => {
        const original = buildDocument();
        const device = await createDevice([editSquare(original, 0, { text: 'Newer here' }, TEST_TIME + 9)]);
        const older = editSquare(original, 0, { text: 'Older' }, TEST_TIME + 5);
        await restoreText(device, encodeDocuments([editSquare(older, 1, { text: 'Newer in backup' }, TEST_TIME + 5)]));
        const cells = getGridCells(device.store.getDocument(original.card.id));
        expect(cells.slice(0, 2).map(({ square }) => square.text)).toEqual(['Newer here', 'Newer in backup']);
    });

    it('brings a deleted card back under a new id', async () => {
        const document = buildDocument();
        const device = await createDevice([document]);
        device.store.cardActions.deleteCard(document.card.id);
        await restoreText(device, encodeDocuments([document]));
        expect(device.store.state.getState().cards).toMatchObject([
            { title: document.card.title, id: expect.not.stringContaining(document.card.id) },
        ]);
    });

    it('adds nothing the second time', async () => {
        const deleted = buildDocument();
        const device = await createDevice([deleted]);
        device.store.cardActions.deleteCard(deleted.card.id);
        const text = encodeDocuments([deleted, buildDocument()]);
        await restoreText(device, text);
        expect(await restoreText(device, text)).toEqual({ status: 'restored', cardCount: 0 });
        expect(getTitles(device.store)).toHaveLength(2);
    });

    it('leaves a free user with only the most recent card editable', async () => {
        const [older, newer] = [buildDocument({ createdAt: 1 }), buildDocument({ createdAt: 2 })];
        const device = await createDevice();
        await restoreText(device, encodeDocuments([older, newer]));
        const results = [older, newer].map(({ card }) =>
            device.store.cardActions.editDocument(card.id, (same) => same),
        );
        expect(results).toEqual(['needsPro', 'applied']);
    });

    it('notifies subscribers when it restores only the missing photo of a card', async () => {
        const document = buildDocument({ photoUri: PHOTO.fileName });
        const device = await createDevice([document]);
        const listener = jest.fn();
        device.store.subscribeToDocuments(listener);
        await restoreText(device, encodeDocuments([document], [PHOTO]));
        expect(listener).toHaveBeenCalledWith([expect.objectContaining({ document })]);
    });

    it('replaces a damaged stored card', async () => {
        const document = buildDocument();
        const services = createFakeServices();
        services.userStorage.values.set(getCardKey(document.card.id), '{');
        await restoreText({ services, store: createAppStore(services) }, encodeDocuments([document]));
        expect(getTitles(createAppStore(services))).toEqual([document.card.title]);
    });

    it('names the card that the free tier will edit when two were created at the same time', async () => {
        const device = await createDevice([buildDocument({ order: 1 })]);
        const { preview } = await chooseText(device, encodeDocuments([buildDocument({ order: 0 })]));
        const { cards, today } = device.store.state.getState();
        const editableCard = findOnlyEditableCard(preview.steps, cards, today);
        await device.store.backup.restoreChosenFile();
        expect(editableCard.id).toBe(device.store.state.getState().mostRecentCardId);
    });

    it('skips a card that a newer app has stored', async () => {
        const document = buildDocument();
        const services = createFakeServices();
        services.userStorage.values.set(getCardKey(document.card.id), '{"version":2}');
        const result = await restoreText({ services, store: createAppStore(services) }, encodeDocuments([document]));
        expect(result.cardCount).toBe(0);
    });
});

describe('atomicity', () => {
    const documents = [buildDocument({ title: 'A', photoUri: PHOTO.fileName }), buildDocument({ title: 'B' })];
    const text = encodeDocuments(documents, [PHOTO]);

    /** Makes every write after the first `writeCount` fail, as a full disk or a crash does. Returns the repair. */
    function failWritesAfter({ userStorage }, writeCount) {
        const { write } = userStorage;
        userStorage.write = (key, value) => {
            if (userStorage.writtenKeys.length >= writeCount) userStorage.writeError = new Error('Disk full');
            return write(key, value);
        };
        return () => Object.assign(userStorage, { write, writeError: null });
    }

    it('changes nothing when a photo cannot be written', async () => {
        const device = await createDevice();
        device.services.backgroundPhotos.writePhoto = () => Promise.reject(new Error('Disk full'));
        expect(await restoreText(device, text)).toEqual({ status: 'failed' });
        expect(device.services.userStorage.getKeys()).toEqual([]);
    });

    it('changes nothing when the journal cannot be written', async () => {
        const device = await createDevice();
        failWritesAfter(device.services, 0);
        expect(await restoreText(device, text)).toEqual({ status: 'failed' });
        expect(getTitles(device.store)).toEqual([]);
        expect(await device.services.backgroundPhotos.listPhotos()).toEqual([]);
    });

    it.each([1, 2, 3, 4])('has every card at the next launch when writes stop after %i', async (writeCount) => {
        const device = await createDevice();
        const repairWrites = failWritesAfter(device.services, writeCount);
        await restoreText(device, text);
        repairWrites();
        expect(getTitles(createAppStore(device.services))).toEqual(['A', 'B']);
    });

    it('does not bring back a card that was deleted before the journal is replayed', async () => {
        const device = await createDevice();
        const repairWrites = failWritesAfter(device.services, 1);
        await restoreText(device, text);
        repairWrites();
        device.store.cardActions.deleteCard(documents[0].card.id);
        await device.store.retrySave();
        expect(getTitles(createAppStore(device.services))).toEqual(['B']);
    });

    it('removes the journal once every card is stored', async () => {
        const device = await createDevice();
        await restoreText(device, text);
        expect(device.services.userStorage.getKeys()).not.toContainEqual(expect.stringContaining('restoreJournal'));
    });

    it('replays a journal of version 1', () => {
        const services = createFakeServices();
        services.userStorage.values.set(
            'restoreJournal.1',
            readFileSync('test/fixtures/restore-journal-v1.json', 'utf8'),
        );
        expect(getTitles(createAppStore(services))).toEqual(['Café year']);
    });
});

describe('choosing a file', () => {
    it('refuses an oversized file without reading it', async () => {
        const { services, store } = await createDevice();
        const readText = jest.fn();
        services.backupFiles.pickedFile = { byteCount: MAX_BACKUP_BYTES + 1, readText };
        await store.backup.chooseFile();
        expect(store.backup.state.getState().chosenFile).toEqual({ status: 'tooLarge' });
        expect(readText).not.toHaveBeenCalled();
    });

    it('reports a file that cannot be read', async () => {
        const { services, store } = await createDevice();
        services.backupFiles.pickedFile = { byteCount: 9, readText: () => Promise.reject(new Error('Offline')) };
        await store.backup.chooseFile();
        expect(store.backup.state.getState().chosenFile).toEqual({ status: 'unreadable' });
    });

    it('keeps the chosen file when the picker is cancelled', async () => {
        const device = await createDevice();
        const chosenFile = await chooseText(device, encodeDocuments([buildDocument()]));
        device.services.backupFiles.pickedFile = null;
        await device.store.backup.chooseFile();
        expect(device.store.backup.state.getState().chosenFile).toBe(chosenFile);
    });
});
