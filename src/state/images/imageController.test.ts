import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createTestId, TEST_TIME } from '../../../test/fakes/FakeSystem';
import { createPurgedDocument } from '../../domain/tombstone';
import { createCardActions } from '../cardActions';
import { createCoreStore } from '../coreStore';
import { createImageController } from './imageController';

const PHOTO = `${createTestId()}.jpg`;
const OTHER_PHOTO = `${createTestId()}.jpg`;

const waitForPendingWork = () => new Promise((resolve) => setImmediate(resolve));

async function setUp({ fileNames = [PHOTO], isPro = true, services = createFakeServices() } = {}) {
    fileNames.forEach((fileName) => services.backgroundPhotos.files.set(fileName, Uint8Array.of(1)));
    const store = createCoreStore(services);
    const cardActions = createCardActions(store, services.system);
    const document = buildDocument({ photoUri: PHOTO });
    await store.saveDocuments([document]);
    store.state.setState({ isPro });
    const images = createImageController({ services, store, cardActions });
    images.start();
    await waitForPendingWork();
    const cardId = document.card.id;
    const listPhotos = () => waitForPendingWork().then(services.backgroundPhotos.listPhotos);
    const getPhotoUri = () => store.getDocument(cardId).card.photoUri;
    return { services, store, cardActions, images, cardId, listPhotos, getPhotoUri };
}

describe('pickPhoto', () => {
    it('replaces the photo and leaves only the new file', async () => {
        const { images, cardId, listPhotos, getPhotoUri } = await setUp();
        expect(await images.pickPhoto(cardId)).toBe('applied');
        expect(getPhotoUri()).not.toBe(PHOTO);
        expect(await listPhotos()).toEqual([getPhotoUri()]);
    });

    it.each([
        ['cancelled', 'cancelled'],
        ['unreadable', 'failed'],
    ])('keeps the current photo when the pick is %s', async (pickResult, expected) => {
        const { services, images, cardId, getPhotoUri } = await setUp();
        services.backgroundPhotos.pickResult = pickResult;
        expect(await images.pickPhoto(cardId)).toBe(expected);
        expect(getPhotoUri()).toBe(PHOTO);
    });

    it('needs Pro', async () => {
        const { images, cardId } = await setUp({ isPro: false });
        expect(await images.pickPhoto(cardId)).toBe('needsPro');
    });

    it('discards the file when the card was deleted while the picker was open', async () => {
        const { images, cardActions, cardId, listPhotos } = await setUp();
        const result = images.pickPhoto(cardId);
        cardActions.deleteCard(cardId);
        expect(await result).toBe('notFound');
        expect(await listPhotos()).toEqual([PHOTO]);
    });
});

describe('photo clean-up', () => {
    it('deletes a photo that its card no longer refers to', async () => {
        const { cardActions, cardId, listPhotos } = await setUp();
        cardActions.updateStyle(cardId, { photoUri: null });
        expect(await listPhotos()).toEqual([]);
    });

    it('keeps a photo that another card refers to', async () => {
        const { store, cardActions, cardId, listPhotos } = await setUp();
        await store.saveDocuments([buildDocument({ photoUri: PHOTO })]);
        cardActions.updateStyle(cardId, { photoUri: null });
        expect(await listPhotos()).toEqual([PHOTO]);
    });

    it('keeps the photo while its removal from the card is not stored', async () => {
        const { services, cardActions, cardId, listPhotos } = await setUp();
        services.userStorage.writeError = new Error('The disk is full');
        cardActions.updateStyle(cardId, { photoUri: null });
        expect(await listPhotos()).toEqual([PHOTO]);
    });

    it('keeps the photo of a deleted card', async () => {
        const { cardActions, cardId, listPhotos } = await setUp();
        cardActions.deleteCard(cardId);
        expect(await listPhotos()).toEqual([PHOTO]);
    });

    it('deletes the photo of a purged card', async () => {
        const { store, cardId, listPhotos } = await setUp();
        await store.saveDocuments([createPurgedDocument(cardId, TEST_TIME)]);
        expect(await listPhotos()).toEqual([]);
    });

    it('deletes files that no card refers to at launch', async () => {
        const { listPhotos } = await setUp({ fileNames: [PHOTO, OTHER_PHOTO] });
        expect(await listPhotos()).toEqual([PHOTO]);
    });

    it('keeps a photo that was written ahead of its card', async () => {
        const { services, cardActions, cardId, listPhotos } = await setUp();
        await services.backgroundPhotos.writePhoto(OTHER_PHOTO, Uint8Array.of(2));
        cardActions.updateStyle(cardId, { photoUri: null });
        expect(await listPhotos()).toEqual([OTHER_PHOTO]);
    });

    it('keeps every photo while a stored card is unreadable', async () => {
        const services = createFakeServices();
        await createCoreStore(services).saveDocuments([buildDocument({ id: OTHER_PHOTO.slice(0, -4) })]);
        const cardKey = services.userStorage.getKeys().find((key) => key.includes(OTHER_PHOTO.slice(0, -4)));
        services.userStorage.values.set(cardKey, '{');
        const { listPhotos } = await setUp({ services, fileNames: [PHOTO, OTHER_PHOTO] });
        expect(await listPhotos()).toEqual([PHOTO, OTHER_PHOTO]);
    });
});
