import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';

export interface ImageController {
    start(): Unsubscribe;
}

export function createImageController(context: ControllerContext): ImageController {
    return { start: () => () => undefined };
}
