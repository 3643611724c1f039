import type { ImageServices } from '../../images';

export function createDeviceImageServices(): ImageServices {
    return {};
}
