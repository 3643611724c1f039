import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Dimensions } from 'react-native';

import identifiers from '../../../identifiers.json';
import { getDownsampledSize, getPixelSize } from '../../../scene/imageSize';
import { type BackgroundPhotoService, PHOTO_JPEG_QUALITY } from '../../backgroundPhotos';

/** Resolved on every use, because the container's path changes between app updates. */
function getPhotoDirectory(): Directory {
    return new Directory(Paths.document, identifiers.photoDirectoryName);
}

function getPhotoFile(fileName: string): File {
    return new File(getPhotoDirectory(), fileName);
}

/** Moves a complete file into the photo directory, so that no partial file ever has a photo's name. */
async function moveToPhotoDirectory(temporaryFile: File, fileName: string): Promise<void> {
    getPhotoDirectory().create({ idempotent: true });
    await temporaryFile.move(getPhotoFile(fileName), { overwrite: true });
}

/** Returns a temporary upright JPEG that just covers the screen and has no metadata. */
async function downsamplePhoto(uri: string): Promise<File> {
    const context = ImageManipulator.manipulate(uri);
    try {
        // The picker's own width and height can be 0, or ignore the photo's rotation.
        const original = await context.renderAsync();
        const size = getDownsampledSize(original, getPixelSize(Dimensions.get('screen')));
        original.release();

        const resized = await context.resize(size).renderAsync();
        const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
        resized.release();
        return new File(result.uri);
    } finally {
        context.release();
    }
}

async function pickPhoto(): Promise<string | null> {
    // The system picker runs outside the app and needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    const pickedUri = assets?.[0]?.uri;
    if (!pickedUri) return null;
    try {
        const fileName = `${randomUUID()}.jpg`;
        await moveToPhotoDirectory(await downsamplePhoto(pickedUri), fileName);
        return fileName;
    } finally {
        deleteCachedCopy(pickedUri);
    }
}

/** Deletes the picker's full-size copy. A URI outside the cache is the user's own file. */
function deleteCachedCopy(uri: string): void {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

export function createDeviceBackgroundPhotos(): BackgroundPhotoService {
    return {
        pickPhoto,
        async listPhotos() {
            const directory = getPhotoDirectory();
            return directory.exists ? directory.list().map((entry) => entry.name) : [];
        },
        async getPhotoUri(fileName) {
            const file = getPhotoFile(fileName);
            return file.exists ? file.uri : null;
        },
        async readPhoto(fileName) {
            const file = getPhotoFile(fileName);
            return file.exists ? file.bytes() : null;
        },
        async writePhoto(fileName, bytes) {
            const temporaryFile = new File(Paths.cache, `${randomUUID()}.jpg`);
            temporaryFile.write(bytes);
            await moveToPhotoDirectory(temporaryFile, fileName);
        },
        async removePhoto(fileName) {
            const file = getPhotoFile(fileName);
            if (file.exists) file.delete();
        },
    };
}
