import type { DirectoryPicker } from '../../src/services/sync';
import { FakeCloudDirectory } from './FakeCloudDirectory';
import { FakeNetwork } from './FakeNetwork';

class FakeBackgroundSync {
    isEnabled = false;

    setEnabled = async (isEnabled) => void (this.isEnabled = isEnabled);
}

export function createFakeSyncServices() {
    return {
        cloudDirectory: new FakeCloudDirectory(),
        directoryPicker: null as DirectoryPicker | null,
        network: new FakeNetwork(),
        backgroundSync: new FakeBackgroundSync(),
    };
}
