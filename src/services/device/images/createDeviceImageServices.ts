import type { ImageServices } from '../../images';
import { createDeviceBackgroundPhotos } from './createDeviceBackgroundPhotos';
import { saveImage } from './saveImage';
import { shareFile } from './shareFile';
import { ViewShotRasterizer } from './ViewShotRasterizer';

export function createDeviceImageServices(): ImageServices {
    return {
        SceneRasterizer: ViewShotRasterizer,
        photoLibrary: { saveImage },
        sharing: { shareFile },
        backgroundPhotos: createDeviceBackgroundPhotos(),
    };
}
