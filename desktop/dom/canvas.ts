import type { Size } from '../../src/scene/types';

export function createCanvasContext({ width, height }: Size): CanvasRenderingContext2D {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d');
    if (!context) throw new Error(`No 2D context for a canvas of width=${width}, height=${height}`);
    context.imageSmoothingQuality = 'high';
    return context;
}

/** Rejects when `uri` is not an image that the engine can decode. */
export async function loadImage(uri: string): Promise<HTMLImageElement> {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    return image;
}
