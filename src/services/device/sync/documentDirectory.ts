import { requireNativeModule } from 'expo';
import { Directory } from 'expo-file-system';
import * as v from 'valibot';

import type { SyncServices } from '../../sync';
import { createFileMethods, type NativeDirectoryModule, rethrowAsCloudError } from './nativeCloudDirectory';

/** Implemented in modules/document-directory. */
interface DocumentDirectoryModule extends NativeDirectoryModule {
    setTreeUri(treeUri: string): Promise<void>;
    getDirectoryName(): Promise<string | null>;
}

/** Document providers do not have to report changes. Android suspends the timer while the app is in the background. */
const POLL_INTERVAL_MS = 30_000;

const pickerCancelledSchema = v.object({ code: v.literal('ERR_PICKER_CANCELLED') });

/** The directory that the user picks on Android, through the Storage Access Framework. */
export function createDocumentDirectory(): Pick<SyncServices, 'cloudDirectory' | 'directoryPicker'> {
    const nativeModule = requireNativeModule<DocumentDirectoryModule>('DocumentDirectory');
    return {
        cloudDirectory: {
            ...createFileMethods(nativeModule),
            getUploadStatus: () => Promise.resolve('uploaded'),
            subscribeToChanges(listener) {
                const timer = setInterval(listener, POLL_INTERVAL_MS);
                return () => clearInterval(timer);
            },
        },
        directoryPicker: {
            async pickDirectory() {
                try {
                    const directory = await Directory.pickDirectoryAsync();
                    await nativeModule.setTreeUri(directory.uri);
                    return true;
                } catch (error) {
                    if (v.is(pickerCancelledSchema, error)) return false;
                    throw error;
                }
            },
            getDirectoryName: () => nativeModule.getDirectoryName().catch(rethrowAsCloudError),
        },
    };
}
