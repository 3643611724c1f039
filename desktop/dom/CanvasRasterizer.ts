import { useEffect } from 'react';

import type { SceneRasterizerProps } from '../../src/services/images';
import { PhotoDecodingError, rasterizeScene } from './rasterizeScene';

/** The `SceneRasterizer` of a DOM. It draws to a detached canvas and renders nothing. */
export function CanvasRasterizer({ scene, photoUri, onCapture, onPhotoError, onError }: SceneRasterizerProps): null {
    useEffect(() => {
        rasterizeScene(scene, photoUri).then(onCapture, (error: unknown) =>
            error instanceof PhotoDecodingError ? onPhotoError() : onError(error),
        );
    }, [scene, photoUri, onCapture, onPhotoError, onError]);
    return null;
}
