import type { WidgetServices } from '../../widgets';

export function createDeviceWidgetServices(): WidgetServices {
    return {};
}
