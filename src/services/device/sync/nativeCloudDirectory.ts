import * as v from 'valibot';

import { CLOUD_ERROR_CODES, CloudError } from '../../../sync/cloudError';
import { MAX_PHOTO_FILE_BYTES } from '../../../sync/limits';
import type { CloudDirectory } from '../../sync';

/** The functions that both native modules have. They reject with a `CloudErrorCode` as the error's `code`. */
export interface NativeDirectoryModule {
    getAccountId(): Promise<string>;
    listFiles(): Promise<{ name: string; version: string; size?: number | null }[]>;
    /** Rejects when the file is larger than `maxByteCount`. */
    readFile(name: string, maxByteCount: number): Promise<Uint8Array | null>;
    writeFile(name: string, bytes: Uint8Array): Promise<string>;
    deleteFile(name: string): Promise<void>;
}

const codedErrorSchema = v.object({ code: v.picklist(CLOUD_ERROR_CODES) });

export function rethrowAsCloudError(error: unknown): never {
    throw v.is(codedErrorSchema, error) ? new CloudError(error.code, { cause: error }) : error;
}

export function createFileMethods(
    nativeModule: NativeDirectoryModule,
): Omit<CloudDirectory, 'getUploadStatus' | 'subscribeToChanges'> {
    return {
        getAccountId: () => nativeModule.getAccountId().catch(rethrowAsCloudError),
        async listFiles() {
            const files = await nativeModule.listFiles().catch(rethrowAsCloudError);
            return files.map(({ name, version, size }) => ({ name, version, size: size ?? null }));
        },
        readFile: (name) => nativeModule.readFile(name, MAX_PHOTO_FILE_BYTES).catch(rethrowAsCloudError),
        writeFile: (name, bytes) => nativeModule.writeFile(name, bytes).catch(rethrowAsCloudError),
        deleteFile: (name) => nativeModule.deleteFile(name).catch(rethrowAsCloudError),
    };
}
