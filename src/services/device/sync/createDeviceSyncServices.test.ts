import { requireNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import { addNetworkStateListener } from 'expo-network';
import { Platform } from 'react-native';

import { CloudError } from '../../../sync/cloudError';
import { createDeviceSyncServices } from './createDeviceSyncServices';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-background-task', () => ({}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-file-system', () => ({ Directory: { pickDirectoryAsync: jest.fn() } }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const createCodedError = (code) => Object.assign(new Error('The native call failed'), { code });

function createServices(platform, nativeModule = {}) {
    jest.replaceProperty(Platform, 'OS', platform);
    requireNativeModule.mockReturnValue(nativeModule);
    return createDeviceSyncServices();
}

it('turns a coded native error into a CloudError', async () => {
    const { cloudDirectory } = createServices('ios', {
        isUploaded: () => Promise.reject(createCodedError('storageFull')),
    });

    const error = await cloudDirectory.getUploadStatus().catch((reason) => reason);

    expect(error).toBeInstanceOf(CloudError);
    expect(error.code).toBe('storageFull');
});

it('passes on any other native error', async () => {
    const nativeError = createCodedError('ERR_UNEXPECTED');
    const { cloudDirectory } = createServices('ios', { readFile: () => Promise.reject(nativeError) });

    await expect(cloudDirectory.readFile('card.json')).rejects.toBe(nativeError);
});

it('lists a file that is not downloaded with a null size', async () => {
    const { cloudDirectory } = createServices('ios', { listFiles: async () => [{ name: 'a', version: '1-pending' }] });

    expect(await cloudDirectory.listFiles()).toEqual([{ name: 'a', version: '1-pending', size: null }]);
});

it('stores the directory picked on Android', async () => {
    const setTreeUri = jest.fn();
    Directory.pickDirectoryAsync.mockResolvedValue({ uri: 'content://provider/tree/1' });

    await createServices('android', { setTreeUri }).directoryPicker.pickDirectory();

    expect(setTreeUri).toHaveBeenCalledWith('content://provider/tree/1');
});

it('treats a cancelled picker as no choice', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(createCodedError('ERR_PICKER_CANCELLED'));

    expect(await createServices('android').directoryPicker.pickDirectory()).toBe(false);
});

it('signals a reconnect and not a disconnect', () => {
    const listener = jest.fn();
    createServices('ios').network.subscribeToReconnect(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    [{ isConnected: false }, { isConnected: true }].forEach(emitState);

    expect(listener).toHaveBeenCalledTimes(1);
});
