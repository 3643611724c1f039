import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Dimensions } from 'react-native';

import { files, moveContainer, resetFileSystem } from '../../../../test/fakes/fakeExpoFileSystem';
import { createDeviceBackgroundPhotos } from './createDeviceBackgroundPhotos';

jest.mock('expo-file-system', () => jest.requireActual('../../../../test/fakes/fakeExpoFileSystem'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));

const PICKED_URI = 'file:///container/Caches/picked.heic';
const BYTES = Uint8Array.of(1, 2, 3);

const photos = createDeviceBackgroundPhotos();

/** The saved file's content is the size and format that it was rendered with. */
function createManipulatorContext(originalSize) {
    let size = originalSize;
    const context = {
        resize(newSize) {
            size = newSize;
            return context;
        },
        async renderAsync() {
            const renderedSize = size;
            async function saveAsync({ format }) {
                const uri = 'file:///container/Caches/manipulated.jpg';
                files.set(uri, { ...renderedSize, format });
                return { uri, ...renderedSize };
            }
            return { ...renderedSize, saveAsync, release: jest.fn() };
        },
        release: jest.fn(),
    };
    return context;
}

function setPickedPhoto(context) {
    files.set(PICKED_URI, BYTES);
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, width: 0, height: 0 }] });
    ImageManipulator.manipulate.mockReturnValue(context);
}

beforeEach(() => {
    resetFileSystem();
    Dimensions.set({ screen: { width: 393, height: 852, scale: 3, fontScale: 1 }, window: Dimensions.get('window') });
});

describe('pickPhoto', () => {
    it('stores an 8000 x 6000 photo as a JPEG that just covers the screen', async () => {
        setPickedPhoto(createManipulatorContext({ width: 8000, height: 6000 }));
        const fileName = await photos.pickPhoto();
        expect(await photos.readPhoto(fileName)).toEqual({ width: 3408, height: 2556, format: 'jpeg' });
    });

    it('returns a relative name and leaves no other copy', async () => {
        setPickedPhoto(createManipulatorContext({ width: 800, height: 600 }));
        const fileName = await photos.pickPhoto();
        expect([...files.keys()]).toEqual([`file:///container/Documents/photos/${fileName}`]);
    });

    it('returns null when the picker is cancelled', async () => {
        launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
        expect(await photos.pickPhoto()).toBeNull();
    });

    it('rejects and stores nothing when the photo cannot be decoded', async () => {
        setPickedPhoto({ renderAsync: () => Promise.reject(new Error('Not an image')), release: jest.fn() });
        await expect(photos.pickPhoto()).rejects.toThrow('Not an image');
        expect(files.size).toBe(0);
    });
});

describe('photo files', () => {
    it('lists nothing before the first photo', async () => {
        expect(await photos.listPhotos()).toEqual([]);
    });

    it('lists a written photo', async () => {
        await photos.writePhoto('a.jpg', BYTES);
        expect(await photos.listPhotos()).toEqual(['a.jpg']);
    });

    it("finds a photo after the app's container path changes", async () => {
        await photos.writePhoto('a.jpg', BYTES);
        moveContainer('file:///updated');
        expect(await photos.getPhotoUri('a.jpg')).toBe('file:///updated/Documents/photos/a.jpg');
    });

    it('reports a missing photo as null', async () => {
        expect([await photos.getPhotoUri('a.jpg'), await photos.readPhoto('a.jpg')]).toEqual([null, null]);
    });

    it('accepts the removal of a photo that is already missing', async () => {
        await expect(photos.removePhoto('a.jpg')).resolves.toBeUndefined();
    });
});
