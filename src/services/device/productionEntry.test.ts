/* eslint-disable @typescript-eslint/no-require-imports -- Each test loads the modules again after `resetModules`. */
import { readLocalModules } from '../../../test/readLocalModules';
import { settingsFormat } from '../../storage/schemas';

// Each test loads the whole app, and with a cold cache the first one also compiles it.
jest.setTimeout(300_000);

const NATIVE_RESULTS = { getPurchases: [] };
const SYNC_SETTINGS = {
    syncEnabled: true,
    lastSyncAt: null,
    syncError: null,
    widgetCardId: null,
    defaultThemeId: 'ink',
};

const mockNativeModules = new Map();

jest.mock('expo', () => {
    const expo = jest.requireActual('expo');
    return {
        ...expo,
        registerRootComponent: jest.fn(),
        requireNativeModule: (name) => mockNativeModules.get(name) ?? expo.requireNativeModule(name),
    };
});
jest.mock('expo-file-system', () => {
    class Entry {
        exists = false;
        constructor(...parts) {
            this.uri = parts.map((part) => part.uri ?? part).join('/');
        }
        create() {}
        list() {
            return [];
        }
    }
    const appleSharedContainers = { 'group.app.daubly': new Entry('file:///group') };
    return { Directory: Entry, File: Entry, Paths: { document: 'file:///documents', appleSharedContainers } };
});
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-network', () => ({
    getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: true }),
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItemAsync: async () => {} }));
jest.mock('react-native-mmkv', () => {
    const stores = new Map();
    const { createMMKV } = jest.requireActual('react-native-mmkv');
    return { createMMKV: ({ id }) => stores.get(id) ?? stores.set(id, createMMKV({ id })).get(id) };
});

/** Runs index.ts with only the local modules and functions that the platform's Swift or Kotlin defines. */
async function launchApp(platform) {
    for (const { name, functionNames } of readLocalModules(platform)) {
        const functions = functionNames.map((key) => [key, jest.fn(async () => NATIVE_RESULTS[key])]);
        mockNativeModules.set(name, { ...Object.fromEntries(functions), addListener: () => ({ remove() {} }) });
    }
    require('react-native').Platform.OS = platform;
    require('../../../index');
    await jest.advanceTimersByTimeAsync(0);
}

let warn;

beforeEach(() => {
    jest.resetModules();
    jest.useFakeTimers();
    mockNativeModules.clear();
    warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
    jest.clearAllTimers();
    warn.mockRestore();
});

describe.each([
    { platform: 'ios', widgetModuleName: 'WidgetFiles' },
    { platform: 'android', widgetModuleName: 'HomeWidgets' },
])('the production entry on $platform', ({ platform, widgetModuleName }) => {
    it('registers the app and logs no error', async () => {
        await launchApp(platform);

        expect(warn.mock.calls).toEqual([]);
        expect(require('expo').registerRootComponent).toHaveBeenCalledTimes(1);
    });

    it('updates the widgets', async () => {
        await launchApp(platform);

        expect(mockNativeModules.get(widgetModuleName).reloadWidgets).toHaveBeenCalled();
    });

    it('registers the background task when sync is already on', async () => {
        const registerTaskAsync = jest.fn();
        mockNativeModules.set('ExpoBackgroundTask', { registerTaskAsync, getStatusAsync: jest.fn() });
        const userStorage = require('react-native-mmkv').createMMKV({ id: 'user-data' });
        userStorage.set('settings', settingsFormat.encode(SYNC_SETTINGS));

        await launchApp(platform);

        expect(registerTaskAsync).toHaveBeenCalledWith('sync', { minimumInterval: 15 });
    });
});
