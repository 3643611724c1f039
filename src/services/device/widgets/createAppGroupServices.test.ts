import { Directory, Paths } from 'expo-file-system';

import { createAppGroupServices } from './createAppGroupServices';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => {
    class Entry {
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        get exists() {
            return mockFileUris.has(this.uri);
        }
        create() {}
        delete() {
            if (!mockFileUris.delete(this.uri)) throw new Error(`No file has uri=${this.uri}`);
        }
    }
    return { Directory: Entry, File: Entry, Paths: {} };
});

const nativeModule = { replaceFile: jest.fn(), reloadWidgets: jest.fn() };
const { widgetHost, automationFiles } = createAppGroupServices(nativeModule);

beforeEach(() => {
    jest.clearAllMocks();
    mockFileUris.clear();
    Paths.appleSharedContainers = { 'group.app.daubly': new Directory('file:///group') };
});

describe('the app group services', () => {
    it('write the snapshot with the atomic call', async () => {
        await widgetHost.writeSnapshot('{}');

        expect(nativeModule.replaceFile).toHaveBeenCalledWith('file:///group/widget-snapshot.json', '{}');
    });

    it('write a file of the automation directory with the atomic call', async () => {
        await automationFiles.write('cards.json', '{}');

        expect(nativeModule.replaceFile).toHaveBeenCalledWith('file:///group/automation/cards.json', '{}');
    });

    it('reload every widget', async () => {
        await widgetHost.reloadWidgets();

        expect(nativeModule.reloadWidgets).toHaveBeenCalledTimes(1);
    });

    it('remove a file of the automation directory', async () => {
        mockFileUris.add('file:///group/automation/cards.json');

        await automationFiles.remove('cards.json');

        expect(mockFileUris.size).toBe(0);
    });

    it('accept the removal of a missing file', async () => {
        await expect(automationFiles.remove('cards.json')).resolves.toBeUndefined();
    });

    it('reject a write when the app has no app group', async () => {
        Paths.appleSharedContainers = {};

        await expect(widgetHost.writeSnapshot('{}')).rejects.toThrow('group.app.daubly');
    });
});
