import type { WidgetServices } from '../../src/services/widgets';

export function createBrowserWidgetServices(parameters: URLSearchParams): WidgetServices {
    return {};
}
