import { isAllowed } from '../../domain/access';
import type { Unsubscribe } from '../../services/core';
import type { ActionResult } from '../cardActions';
import type { ControllerContext } from '../controllerContext';
import { startPhotoCleanup } from './photoCleanup';

export type PickPhotoResult = ActionResult | 'cancelled' | 'failed';

export interface ImageController {
    /** Lets the user pick a photo and makes it the card's background, in place of any other. */
    pickPhoto(cardId: string): Promise<PickPhotoResult>;
    start(): Unsubscribe;
}

export function createImageController(context: ControllerContext): ImageController {
    const { services, store, cardActions } = context;

    async function pickPhoto(cardId: string): Promise<PickPhotoResult> {
        if (!isAllowed({ type: 'usePhoto' }, store.state.getState())) return 'needsPro';
        try {
            const fileName = await services.backgroundPhotos.pickPhoto();
            if (fileName === null) return 'cancelled';
            const result = cardActions.updateStyle(cardId, { photoUri: fileName });
            if (result !== 'applied') await services.backgroundPhotos.removePhoto(fileName);
            return result;
        } catch (error) {
            services.system.logError(`Picking a photo for cardId=${cardId} failed`, error);
            return 'failed';
        }
    }

    return { pickPhoto, start: () => startPhotoCleanup(context) };
}
