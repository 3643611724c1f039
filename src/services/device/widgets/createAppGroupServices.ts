import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
// Unlike `File.write`, the legacy call replaces the file atomically.
import { deleteAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import { version } from '../../../../package.json';
import identifiers from '../../../identifiers.json';
import { AUTOMATION_DIRECTORY_NAME, SNAPSHOT_FILE_NAME } from '../../../storage/widgetFileNames';
import type { AutomationFiles, WidgetHost } from '../../widgets';

function getContainer(): Directory {
    const container = Paths.appleSharedContainers[identifiers.appGroup];
    if (!container) throw new Error(`The app has no entitlement for appGroup=${identifiers.appGroup}`);
    return container;
}

function getAutomationDirectory(): Directory {
    const directory = new Directory(getContainer(), AUTOMATION_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    return directory;
}

function getAutomationFile(fileName: string): File {
    return new File(getAutomationDirectory(), fileName);
}

export function createAppGroupServices(): { widgetHost: WidgetHost; automationFiles: AutomationFiles } {
    return {
        widgetHost: {
            writeSnapshot: async (text) => writeAsStringAsync(new File(getContainer(), SNAPSHOT_FILE_NAME).uri, text),
            reloadWidgets: async () => ExtensionStorage.reloadWidget(),
            requestWidget: null,
        },
        automationFiles: {
            appVersion: version,
            listFiles: async () =>
                getAutomationDirectory()
                    .list()
                    .map((entry) => entry.name),
            async read(fileName) {
                const file = getAutomationFile(fileName);
                return file.exists ? file.text() : null;
            },
            write: async (fileName, text) => writeAsStringAsync(getAutomationFile(fileName).uri, text),
            remove: async (fileName) => deleteAsync(getAutomationFile(fileName).uri, { idempotent: true }),
        },
    };
}
