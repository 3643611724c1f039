import identifiers from '../../identifiers.json';
import type { Services } from '../services';
import { createDeviceBackupServices } from './backup/createDeviceBackupServices';
import { createDeviceBillingServices } from './billing/createDeviceBillingServices';
import { createDeviceHaptics } from './createDeviceHaptics';
import { createDeviceLinks } from './createDeviceLinks';
import { createDeviceSystem } from './createDeviceSystem';
import { createMmkvStore } from './createMmkvStore';
import { createSecureStorage } from './createSecureStorage';
import { DeviceDateInput } from './DeviceDateInput';
import { DeviceSafeAreaProvider } from './DeviceSafeAreaProvider';
import { createDeviceImageServices } from './images/createDeviceImageServices';
import { createDeviceSyncServices } from './sync/createDeviceSyncServices';
import { createDeviceWidgetServices } from './widgets/createDeviceWidgetServices';

export function createDeviceServices(): Services {
    const system = createDeviceSystem();
    return {
        system,
        userStorage: createMmkvStore(identifiers.userStorageId),
        installationStorage: createMmkvStore(identifiers.installationStorageId),
        secureStorage: createSecureStorage(),
        links: createDeviceLinks(),
        haptics: createDeviceHaptics(system),
        DateInput: DeviceDateInput,
        SafeAreaProvider: DeviceSafeAreaProvider,
        ...createDeviceImageServices(),
        ...createDeviceBillingServices(),
        ...createDeviceWidgetServices(),
        ...createDeviceSyncServices(),
        ...createDeviceBackupServices(),
    };
}
