import { CanvasRasterizer } from '../../desktop/dom/CanvasRasterizer';
import { decodeDataUri } from '../../desktop/dom/dataUri';
import type { ImageServices, SharedFile } from '../../src/services/images';
import { FakeBackgroundPhotos } from './FakeBackgroundPhotos';

const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadFile({ fileName, mimeType, content }: Omit<SharedFile, 'typeIdentifier'>): void {
    const bytes = 'bytes' in content ? content.bytes.slice() : decodeDataUri(content.uri);
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_LIFETIME_MS);
}

/** Saving and sharing become downloads. `photoPermission=denied` refuses every save. */
export function createBrowserImageServices(parameters: URLSearchParams): ImageServices {
    return {
        SceneRasterizer: CanvasRasterizer,
        photoLibrary: {
            async saveImage(uri) {
                if (parameters.get('photoPermission') === 'denied') return 'permissionDenied';
                downloadFile({ fileName: 'daubly-wallpaper.png', mimeType: 'image/png', content: { uri } });
                return 'saved';
            },
        },
        sharing: { shareFile: async (file) => downloadFile(file) },
        backgroundPhotos: new FakeBackgroundPhotos(),
    };
}
