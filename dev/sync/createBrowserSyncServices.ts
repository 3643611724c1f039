import type { SyncServices } from '../../src/services/sync';

export function createBrowserSyncServices(parameters: URLSearchParams): SyncServices {
    return {};
}
