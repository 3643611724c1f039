import { Platform } from 'react-native';

import type { SyncServices } from '../../sync';
import { deviceBackgroundSync } from './backgroundSync';
import { deviceNetwork } from './deviceNetwork';
import { createDocumentDirectory } from './documentDirectory';
import { createICloudDirectory } from './iCloudDirectory';

export function createDeviceSyncServices(): SyncServices {
    const directoryServices =
        Platform.OS === 'ios'
            ? { cloudDirectory: createICloudDirectory(), directoryPicker: null }
            : createDocumentDirectory();
    return { ...directoryServices, network: deviceNetwork, backgroundSync: deviceBackgroundSync };
}
