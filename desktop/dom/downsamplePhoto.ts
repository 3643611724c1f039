import { getDownsampledSize } from '../../src/scene/imageSize';
import type { Size } from '../../src/scene/types';
import { PHOTO_JPEG_QUALITY } from '../../src/services/backgroundPhotos';
import { createCanvasContext, loadImage } from './canvas';
import { decodeDataUri, encodeDataUri } from './dataUri';

/** Returns an upright JPEG without metadata that just covers `screenPixelSize`. Rejects when `bytes` is not an image. */
export async function downsamplePhoto(bytes: Uint8Array, screenPixelSize: Size): Promise<Uint8Array> {
    // The engine detects the real format from the content.
    const image = await loadImage(await encodeDataUri(bytes, 'image/jpeg'));
    const size = getDownsampledSize(image, screenPixelSize);
    const context = createCanvasContext(size);
    context.drawImage(image, 0, 0, size.width, size.height);
    return decodeDataUri(context.canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY));
}
