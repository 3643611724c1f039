import type { Unsubscribe } from './core';

export interface CloudFile {
    name: string;
    /** Changes whenever the content changes, for example the modification time joined with the size. */
    version: string;
    /** In bytes, or null when the provider does not report it. */
    size: number | null;
}

export type UploadStatus = 'uploaded' | 'uploading';

/**
 * A flat directory that the user's cloud replicates between devices.
 * Methods reject with a `CloudError` (src/sync/cloudError.ts) when the cause is known.
 */
export interface CloudDirectory {
    /** Identifies the cloud account or the picked directory. Rejects with `signedOut` or `noDirectory` without one. */
    getAccountId(): Promise<string>;
    /** Includes files that are not downloaded yet and excludes subdirectories. */
    listFiles(): Promise<CloudFile[]>;
    /** Resolves to null when the file is missing. */
    readFile(name: string): Promise<Uint8Array | null>;
    /** Creates or replaces the file. Resolves to the version that `listFiles` reports for it. */
    writeFile(name: string, bytes: Uint8Array): Promise<string>;
    /** Resolves when the file is already missing. */
    deleteFile(name: string): Promise<void>;
    /** Whether written files have left the device; `uploaded` when the provider does not report it. */
    getUploadStatus(): Promise<UploadStatus>;
    /** Calls `listener` when a file or the account may have changed. Spurious calls are harmless. */
    subscribeToChanges(listener: () => void): Unsubscribe;
}

export interface DirectoryPicker {
    /** Lets the user pick the directory behind `cloudDirectory` and stores the choice. Resolves to false if cancelled. */
    pickDirectory(): Promise<boolean>;
    /** Resolves to the name to show for the directory in use, or to null when there is none. */
    getDirectoryName(): Promise<string | null>;
}

export interface NetworkService {
    isOnline(): Promise<boolean>;
    subscribeToReconnect(listener: () => void): Unsubscribe;
}

export interface BackgroundSyncService {
    /** Asks the system to run, or to stop running, sync periodically while the app is not in the foreground. */
    setEnabled(isEnabled: boolean): Promise<void>;
}

export interface SyncServices {
    cloudDirectory: CloudDirectory;
    /** Null on iOS, where the directory is the app's iCloud container. */
    directoryPicker: DirectoryPicker | null;
    network: NetworkService;
    /** Null on the desktop, where the app keeps running. */
    backgroundSync: BackgroundSyncService | null;
}
