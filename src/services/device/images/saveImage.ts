import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { SaveImageResult } from '../../images';

/** From Android 11, adding an image to the media store needs no permission. */
const FIRST_API_LEVEL_WITHOUT_PERMISSION = 30;

export async function saveImage(uri: string): Promise<SaveImageResult> {
    const needsPermission = Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITHOUT_PERMISSION;
    if (needsPermission) {
        const isWriteOnly = true;
        const { granted } = await requestPermissionsAsync(isWriteOnly);
        if (!granted) return 'permissionDenied';
    }
    // Naming an album would need read access to the library.
    await Asset.create(uri);
    return 'saved';
}
