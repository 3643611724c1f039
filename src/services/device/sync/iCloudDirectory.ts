import { requireNativeModule } from 'expo';

import type { CloudDirectory } from '../../sync';
import { createFileMethods, type NativeDirectoryModule, rethrowAsCloudError } from './nativeCloudDirectory';

/** Implemented in modules/icloud-directory. */
interface ICloudDirectoryModule extends NativeDirectoryModule {
    isUploaded(): Promise<boolean>;
    addListener(eventName: 'onChange', listener: () => void): { remove(): void };
}

export function createICloudDirectory(): CloudDirectory {
    const nativeModule = requireNativeModule<ICloudDirectoryModule>('ICloudDirectory');
    return {
        ...createFileMethods(nativeModule),
        async getUploadStatus() {
            const isUploaded = await nativeModule.isUploaded().catch(rethrowAsCloudError);
            return isUploaded ? 'uploaded' : 'uploading';
        },
        subscribeToChanges(listener) {
            const subscription = nativeModule.addListener('onChange', listener);
            return () => subscription.remove();
        },
    };
}
