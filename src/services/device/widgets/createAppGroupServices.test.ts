import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, Paths } from 'expo-file-system';
import { deleteAsync, writeAsStringAsync } from 'expo-file-system/legacy';

import { createAppGroupServices } from './createAppGroupServices';

jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock('expo-file-system/legacy', () => ({ writeAsStringAsync: jest.fn(), deleteAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        create() {}
    }
    return { Directory: Entry, File: Entry, Paths: {} };
});

beforeEach(() => {
    Paths.appleSharedContainers = { 'group.app.daubly': new Directory('file:///group') };
});

describe('the app group services', () => {
    it('write the snapshot with the atomic call', async () => {
        await createAppGroupServices().widgetHost.writeSnapshot('{}');

        expect(writeAsStringAsync).toHaveBeenCalledWith('file:///group/widget-snapshot.json', '{}');
    });

    it('reload every widget', async () => {
        await createAppGroupServices().widgetHost.reloadWidgets();

        expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith();
    });

    it('remove a file of the automation directory even if it is missing', async () => {
        await createAppGroupServices().automationFiles.remove('cards.json');

        expect(deleteAsync).toHaveBeenCalledWith('file:///group/automation/cards.json', { idempotent: true });
    });

    it('reject a write when the app has no app group', async () => {
        Paths.appleSharedContainers = {};

        await expect(createAppGroupServices().widgetHost.writeSnapshot('{}')).rejects.toThrow('group.app.daubly');
    });
});
