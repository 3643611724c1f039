import * as v from 'valibot';

import type { SyncServices } from '../../src/services/sync';
import { FakeCloudDirectory, SYNC_MODES } from './FakeCloudDirectory';
import { FakeDirectoryPicker } from './FakeDirectoryPicker';

export function createBrowserSyncServices(parameters: URLSearchParams): SyncServices {
    const mode = v.parse(v.picklist(SYNC_MODES), parameters.get('syncMode') ?? 'online');
    return {
        cloudDirectory: new FakeCloudDirectory(mode),
        directoryPicker: parameters.get('os') === 'android' ? new FakeDirectoryPicker() : null,
        network: {
            isOnline: async () => mode !== 'offline' && navigator.onLine,
            subscribeToReconnect(listener) {
                window.addEventListener('online', listener);
                return () => window.removeEventListener('online', listener);
            },
        },
        backgroundSync: null,
    };
}
