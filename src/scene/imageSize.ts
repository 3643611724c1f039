import type { Scene, Size } from './types';

/** Bounds the memory that a decoded panorama takes, and stays within every GPU's texture size. */
const MAX_PHOTO_EDGE_PIXELS = 4096;

export function getPixelSize({ width, height, scale }: Pick<Scene, 'width' | 'height' | 'scale'>): Size {
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

/** Returns the factor by which `content` just covers `area`. */
export function getCoverScale(content: Size, area: Size): number {
    return Math.max(area.width / content.width, area.height / content.height);
}

/** Returns the smallest size with the aspect ratio of `photo` that covers `screen`. Both are in pixels. Never enlarges. */
export function getDownsampledSize(photo: Size, screen: Size): Size {
    const longEdge = Math.max(photo.width, photo.height);
    const scale = Math.min(1, getCoverScale(photo, screen), MAX_PHOTO_EDGE_PIXELS / longEdge);
    const { width, height } = getPixelSize({ width: photo.width, height: photo.height, scale });
    return { width: Math.max(1, width), height: Math.max(1, height) };
}
