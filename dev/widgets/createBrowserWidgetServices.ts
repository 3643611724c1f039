import type { AutomationFiles, LockScreenService, WidgetHost, WidgetServices } from '../../src/services/widgets';

const RUN_AGE_MS = 5 * 60_000;

/** `lastRun` is the status of a run of the automation action five minutes ago, or null for no run. */
function createFakeAutomationFiles(lastRun: string | null): AutomationFiles {
    const files = new Map<string, string>();
    if (lastRun) {
        files.set('last-run.json', JSON.stringify({ version: 1, ranAt: Date.now() - RUN_AGE_MS, status: lastRun }));
    }
    return {
        appVersion: 'browser',
        listFiles: () => Promise.resolve([...files.keys()]),
        read: (fileName) => Promise.resolve(files.get(fileName) ?? null),
        write: (fileName, text) => Promise.resolve(void files.set(fileName, text)),
        remove: (fileName) => Promise.resolve(void files.delete(fileName)),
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
