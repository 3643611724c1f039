import { exists, stat } from '@tauri-apps/plugin-fs';

import type { CloudDirectory, CloudFile } from '../../src/services/sync';
import { CloudError } from '../../src/sync/cloudError';
import type { DirectoryWatcher } from './directoryWatcher';
import { formatError } from './errorLog';
import { type FileDirectory, openDirectory } from './files';
import { getSyncDirectory } from './syncDirectory';

/** Rust ends the text of an I/O error with its errno. These have the same numbers on macOS and Linux. */
const ENOENT = '(os error 2)';
const ENOSPC = '(os error 28)';

async function getDirectoryPath(): Promise<string> {
    const directory = await getSyncDirectory();
    if (!directory) throw new CloudError('noDirectory');
    if (!(await exists(directory.path))) throw new CloudError('accessLost');
    return directory.path;
}

async function openSyncDirectory(): Promise<FileDirectory> {
    return openDirectory(await getDirectoryPath());
}

async function describeFile(directory: FileDirectory, name: string): Promise<CloudFile> {
    const { mtime, size } = await stat(directory.getPath(name));
    return { name, size, version: `${mtime?.getTime()}:${size}` };
}

/** The cloud client can delete a file between the listing and its `stat`. */
function skipMissingFile(error: unknown): [] {
    if (formatError(error).includes(ENOENT)) return [];
    throw error;
}

/** A local directory that iCloud Drive or another cloud client replicates. */
export function createDesktopCloudDirectory(watcher: DirectoryWatcher): CloudDirectory {
    return {
        getAccountId: getDirectoryPath,
        async listFiles() {
            const directory = await openSyncDirectory();
            const names = await directory.listFiles().catch((cause: unknown) => {
                throw new CloudError('accessLost', { cause });
            });
            return (
                await Promise.all(names.map((name) => describeFile(directory, name).catch(skipMissingFile)))
            ).flat();
        },
        readFile: async (name) => (await openSyncDirectory()).readFile(name),
        async writeFile(name, bytes) {
            const directory = await openSyncDirectory();
            await directory.writeFile(name, bytes).catch((cause: unknown) => {
                throw new CloudError(formatError(cause).includes(ENOSPC) ? 'storageFull' : 'accessLost', { cause });
            });
            return (await describeFile(directory, name)).version;
        },
        deleteFile: async (name) => (await openSyncDirectory()).removeFile(name),
        getUploadStatus: async () => 'uploaded',
        subscribeToChanges: watcher.subscribe,
    };
}
