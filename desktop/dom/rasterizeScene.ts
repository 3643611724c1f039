import { getCoverScale, getPixelSize } from '../../src/scene/imageSize';
import type { Scene } from '../../src/scene/types';
import { createCanvasContext, loadImage } from './canvas';
import { drawShape, getCssFont } from './drawShape';

export class PhotoDecodingError extends Error {}

/**
 * Returns the scene as a PNG `data:` URI, drawn with the fonts that the page has registered.
 * Rejects with a `PhotoDecodingError` when `photoUri` is not a readable image.
 */
export async function rasterizeScene(scene: Scene, photoUri: string | null): Promise<string> {
    const cssFonts = new Set(scene.shapes.filter((shape) => shape.type === 'text').map(getCssFont));
    await Promise.all([...cssFonts].map((cssFont) => document.fonts.load(cssFont)));

    const pixelSize = getPixelSize(scene);
    const context = createCanvasContext(pixelSize);
    context.scale(pixelSize.width / scene.width, pixelSize.height / scene.height);
    context.textRendering = 'geometricPrecision';

    scene.backdrop.forEach((shape) => drawShape(context, shape));
    if (scene.photo && photoUri !== null) {
        const photo = await loadPhoto(photoUri, scene.photo.fileName);
        const scale = getCoverScale(photo, scene);
        const [width, height] = [photo.width * scale, photo.height * scale];
        context.globalAlpha = scene.photo.opacity;
        context.drawImage(photo, (scene.width - width) / 2, (scene.height - height) / 2, width, height);
        context.globalAlpha = 1;
    }
    scene.shapes.forEach((shape) => drawShape(context, shape));
    return context.canvas.toDataURL('image/png');
}

async function loadPhoto(uri: string, fileName: string): Promise<HTMLImageElement> {
    try {
        return await loadImage(uri);
    } catch (cause) {
        throw new PhotoDecodingError(`The photo with fileName=${fileName} cannot be decoded`, { cause });
    }
}
