import { createFakeBackupServices } from './createFakeBackupServices';
import { createFakeBillingServices } from './createFakeBillingServices';
import { createFakeImageServices } from './createFakeImageServices';
import { createFakeSyncServices } from './createFakeSyncServices';
import { createFakeWidgetServices } from './createFakeWidgetServices';
import { FakeHaptics } from './FakeHaptics';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { FakeLinks } from './FakeLinks';
import { FakeSystem } from './FakeSystem';

/** Imports no React Native module, so logic tests and scripts can use it. */
export function createFakeServices() {
    return {
        system: new FakeSystem(),
        userStorage: new FakeKeyValueStore(),
        installationStorage: new FakeKeyValueStore(),
        secureStorage: new FakeKeyValueStore(),
        links: new FakeLinks(),
        haptics: new FakeHaptics(),
        ...createFakeImageServices(),
        ...createFakeBillingServices(),
        ...createFakeWidgetServices(),
        ...createFakeSyncServices(),
        ...createFakeBackupServices(),
    };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
