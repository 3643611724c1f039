import type { SyncServices } from '../../src/services/sync';
import { FakeCloudDirectory, SYNC_MODES } from './FakeCloudDirectory';
import { FakeDirectoryPicker } from './FakeDirectoryPicker';

export function createBrowserSyncServices(parameters: URLSearchParams): SyncServices {
    const mode = SYNC_MODES.find((candidate) => candidate === parameters.get('syncMode')) ?? 'online';
    return {
        cloudDirectory: new FakeCloudDirectory(mode),
        directoryPicker: mode === 'folder' || mode === 'accessLost' ? new FakeDirectoryPicker() : null,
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
