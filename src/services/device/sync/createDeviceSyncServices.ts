import type { SyncServices } from '../../sync';

export function createDeviceSyncServices(): SyncServices {
    return {};
}
