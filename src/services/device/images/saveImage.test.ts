import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import { saveImage } from './saveImage';

jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));

const URI = 'file:///tmp/wallpaper.png';

function setPermission(granted) {
    requestPermissionsAsync.mockResolvedValue({ granted });
}

function setAndroidVersion(version) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

afterEach(() => {
    jest.restoreAllMocks();
    Asset.create.mockReset();
    requestPermissionsAsync.mockReset();
});

describe('saveImage', () => {
    it('asks for add-only permission', async () => {
        setPermission(true);
        await saveImage(URI);
        expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
    });

    it('adds the image without an album, which would need read access', async () => {
        setPermission(true);
        expect(await saveImage(URI)).toBe('saved');
        expect(Asset.create.mock.calls).toEqual([[URI]]);
    });

    it('adds nothing when permission is refused', async () => {
        setPermission(false);
        expect(await saveImage(URI)).toBe('permissionDenied');
        expect(Asset.create).not.toHaveBeenCalled();
    });

    it('saves without a restart once permission is granted in Settings', async () => {
        setPermission(false);
        await saveImage(URI);
        setPermission(true);
        expect(await saveImage(URI)).toBe('saved');
    });

    it('asks for nothing on Android 11', async () => {
        setAndroidVersion(30);
        expect(await saveImage(URI)).toBe('saved');
        expect(requestPermissionsAsync).not.toHaveBeenCalled();
    });

    it('needs permission on Android 10', async () => {
        setAndroidVersion(29);
        setPermission(false);
        expect(await saveImage(URI)).toBe('permissionDenied');
    });
});
