import { createMmkvStore } from '../../src/services/device/createMmkvStore';
import type { AutomationFiles, LockScreenService, WidgetHost, WidgetServices } from '../../src/services/widgets';
import { LAST_RUN_FILE_NAME } from '../../src/storage/widgetFileNames';

const RUN_AGE_MS = 5 * 60_000;

/** `lastRun` is the status of a run of the automation action five minutes ago, or null for no run. */
function createFakeAutomationFiles(lastRun: string | null): AutomationFiles {
    const files = createMmkvStore('fake-automation-files');
    const lastRunText = lastRun && JSON.stringify({ version: 1, ranAt: Date.now() - RUN_AGE_MS, status: lastRun });
    return {
        appVersion: 'browser',
        listFiles: () => Promise.resolve(files.getKeys()),
        read: (fileName) =>
            Promise.resolve(fileName === LAST_RUN_FILE_NAME ? lastRunText : (files.read(fileName) ?? null)),
        write: files.write,
        remove: files.remove,
    };
}

function createFakeLockScreen(mode: string | null): LockScreenService {
    return {
        setWallpaper() {
            if (mode === 'failing') return Promise.reject(new Error('setWallpaper failed: lockScreen=failing'));
            return Promise.resolve(mode !== 'forbidden');
        },
        getWallpaperId: () => Promise.resolve(1),
    };
}

/** A browser has no launcher, so it declines every request to add a widget. */
function createFakeWidgetHost(isAndroid: boolean): WidgetHost {
    return {
        writeSnapshot: () => Promise.resolve(),
        reloadWidgets: () => Promise.resolve(),
        requestWidget: isAndroid ? () => Promise.resolve(false) : null,
    };
}

export function createBrowserWidgetServices(parameters: URLSearchParams): WidgetServices {
    const isAndroid = parameters.get('os') === 'android';
    return {
        widgetHost: createFakeWidgetHost(isAndroid),
        automationFiles: isAndroid ? null : createFakeAutomationFiles(parameters.get('lastRun')),
        lockScreen: isAndroid ? createFakeLockScreen(parameters.get('lockScreen')) : null,
    };
}
