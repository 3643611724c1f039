import { Directory, File, Paths } from 'expo-file-system';

import type { WidgetFilesModule } from '../../../../modules/widget-files';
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

export function createAppGroupServices(nativeModule: WidgetFilesModule): {
    widgetHost: WidgetHost;
    automationFiles: AutomationFiles;
} {
    return {
        widgetHost: {
            writeSnapshot: async (text) =>
                nativeModule.replaceFile(new File(getContainer(), SNAPSHOT_FILE_NAME).uri, text),
            reloadWidgets: () => nativeModule.reloadWidgets(),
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
            write: async (fileName, text) => nativeModule.replaceFile(getAutomationFile(fileName).uri, text),
            async remove(fileName) {
                const file = getAutomationFile(fileName);
                if (file.exists) file.delete();
            },
        },
    };
}
