import { invoke } from '@tauri-apps/api/core';

import type { Services } from '../../src/services/services';
import { DomDateInput } from '../dom/DomDateInput';
import { PopoverFrameProvider } from '../shell/PopoverFrameProvider';
import type { PopoverWindow } from '../shell/popoverWindow';
import { createDesktopBackupFiles } from './createDesktopBackupFiles';
import { createDesktopBilling } from './createDesktopBilling';
import { createDesktopCloudDirectory } from './createDesktopCloudDirectory';
import { createDesktopImageServices } from './createDesktopImageServices';
import { createDesktopSystem } from './createDesktopSystem';
import { createDirectoryWatcher } from './directoryWatcher';
import { loadFileKeyValueStore } from './fileKeyValueStore';
import { createDirectory } from './files';
import { createDirectoryPicker } from './syncDirectory';

const doNothing = (): void => undefined;

export async function createDesktopServices(
    dataPath: string,
    popover: PopoverWindow,
    logError: Services['system']['logError'],
): Promise<Services> {
    const [userStorage, installationStorage, photoDirectory] = await Promise.all([
        createDirectory(`${dataPath}/user`).then(loadFileKeyValueStore),
        createDirectory(`${dataPath}/installation`).then(loadFileKeyValueStore),
        createDirectory(`${dataPath}/photos`),
    ]);
    const system = createDesktopSystem(popover, logError);
    const watcher = createDirectoryWatcher(logError);
    const cloudDirectory = createDesktopCloudDirectory(watcher);
    watcher.restart();
    system.subscribeToForeground((isForeground) => {
        if (isForeground) watcher.restart();
    });

    return {
        system,
        userStorage,
        installationStorage,
        // The desktop holds no secret: its entitlement is a copy of a plain file in the sync directory.
        secureStorage: installationStorage,
        links: {
            openSettings: () => Promise.reject(new Error('The desktop app has no page in the system settings')),
            openUrl: (url) => invoke('open_url', { url }),
            getInitialUrl: async () => null,
            subscribeToUrls: () => doNothing,
        },
        haptics: { playTick: doNothing, playSuccess: doNothing },
        DateInput: DomDateInput,
        SafeAreaProvider: PopoverFrameProvider,
        ...createDesktopImageServices(photoDirectory, popover, system),
        billing: createDesktopBilling(cloudDirectory, system),
        widgetHost: null,
        automationFiles: null,
        lockScreen: null,
        cloudDirectory,
        directoryPicker: createDirectoryPicker(popover, watcher.restart),
        // The directory is local, and the cloud client uploads it when it can.
        network: { isOnline: async () => true, subscribeToReconnect: () => doNothing },
        backgroundSync: null,
        backupFiles: createDesktopBackupFiles(popover),
    };
}
