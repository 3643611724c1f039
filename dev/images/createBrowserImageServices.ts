import type { ImageServices } from '../../src/services/images';

export function createBrowserImageServices(parameters: URLSearchParams): ImageServices {
    return {};
}
