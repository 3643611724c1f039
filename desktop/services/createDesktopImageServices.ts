import { open } from '@tauri-apps/plugin-dialog';
import { readFile, stat } from '@tauri-apps/plugin-fs';

import { translate } from '../../src/i18n/translate';
import { getPixelSize } from '../../src/scene/imageSize';
import type { BackgroundPhotoService } from '../../src/services/backgroundPhotos';
import type { SystemService } from '../../src/services/core';
import type { ImageServices } from '../../src/services/images';
import { CanvasRasterizer } from '../dom/CanvasRasterizer';
import { decodeDataUri, encodeDataUri } from '../dom/dataUri';
import { downsamplePhoto } from '../dom/downsamplePhoto';
import type { PopoverWindow } from '../shell/popoverWindow';
import type { FileDirectory } from './files';
import { saveFile } from './saveFile';

const MAX_PICKED_PHOTO_BYTES = 64 * 1024 * 1024;
/** GTK matches extensions case-sensitively, and cameras write them in upper case. */
const PHOTO_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic'].flatMap((name) => [name, name.toUpperCase()]);

function createBackgroundPhotos(
    directory: FileDirectory,
    popover: PopoverWindow,
    system: SystemService,
): BackgroundPhotoService {
    return {
        listPhotos: directory.listFiles,
        readPhoto: directory.readFile,
        writePhoto: directory.writeFile,
        removePhoto: directory.removeFile,
        async getPhotoUri(fileName) {
            const bytes = await directory.readFile(fileName);
            return bytes && encodeDataUri(bytes, 'image/jpeg');
        },
        async pickPhoto() {
            const title = translate('desktop.dialogs.choosePhoto');
            const filters = [{ name: translate('desktop.dialogs.photos'), extensions: PHOTO_EXTENSIONS }];
            const path = await popover.runDialog(() => open({ title, filters }));
            if (path === null) return null;
            const { size } = await stat(path);
            if (size > MAX_PICKED_PHOTO_BYTES) throw new Error(`Photo size=${size} exceeds ${MAX_PICKED_PHOTO_BYTES}`);
            const bytes = await downsamplePhoto(await readFile(path), getPixelSize(system.getScreenMetrics()));
            const fileName = `${system.createId()}.jpg`;
            await directory.writeFile(fileName, bytes);
            return fileName;
        },
    };
}

export function createDesktopImageServices(
    photoDirectory: FileDirectory,
    popover: PopoverWindow,
    system: SystemService,
): ImageServices {
    return {
        SceneRasterizer: CanvasRasterizer,
        photoLibrary: null,
        sharing: {
            async shareFile({ fileName, content }) {
                await saveFile(popover, fileName, 'bytes' in content ? content.bytes : decodeDataUri(content.uri));
            },
        },
        backgroundPhotos: createBackgroundPhotos(photoDirectory, popover, system),
    };
}
