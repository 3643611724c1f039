import * as v from 'valibot';

import { DomDateInput } from '../desktop/dom/DomDateInput';
import identifiers from '../src/identifiers.json';
import { createDeviceSystem } from '../src/services/device/createDeviceSystem';
import { createMmkvStore } from '../src/services/device/createMmkvStore';
import type { Services } from '../src/services/services';
import { createBrowserBackupServices } from './backup/createBrowserBackupServices';
import { createBrowserBillingServices } from './billing/createBrowserBillingServices';
import { FakeBrowserLinks } from './FakeBrowserLinks';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { getFakeScreenMetrics } from './fakeScreen';
import { createBrowserImageServices } from './images/createBrowserImageServices';
import { createBrowserSyncServices } from './sync/createBrowserSyncServices';
import { createBrowserWidgetServices } from './widgets/createBrowserWidgetServices';

const DEFAULT_OS_VERSIONS = { ios: 27, android: 36 };

export function createBrowserServices(parameters: URLSearchParams): Services {
    const platform = v.parse(v.picklist(['ios', 'android']), parameters.get('os') ?? 'ios');
    const ignoreHaptic = (): void => undefined;
    return {
        system: {
            ...createDeviceSystem(),
            platform,
            osVersion: Number(parameters.get('osVersion') ?? DEFAULT_OS_VERSIONS[platform]),
            getScreenMetrics: getFakeScreenMetrics,
        },
        userStorage: createMmkvStore(identifiers.userStorageId),
        installationStorage: createMmkvStore(identifiers.installationStorageId),
        secureStorage: createMmkvStore('fake-secure-storage'),
        links: new FakeBrowserLinks(parameters.get('url')),
        haptics: { playTick: ignoreHaptic, playSuccess: ignoreHaptic },
        DateInput: DomDateInput,
        SafeAreaProvider: FakeSafeAreaProvider,
        ...createBrowserImageServices(parameters),
        ...createBrowserBillingServices(parameters),
        ...createBrowserWidgetServices(parameters),
        ...createBrowserSyncServices(parameters),
        ...createBrowserBackupServices(parameters),
    };
}
