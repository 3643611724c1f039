import type { CloudDirectory, SyncServices } from '../services/sync';
import { CloudError } from './cloudError';
import type { SyncStateRepository } from './syncStateRepository';

/** Access to the account that the user agreed to, for the length of one sync. */
export interface SyncSession {
    directory: CloudDirectory;
    deviceId: string;
}

/**
 * Rejects with a `CloudError` when sync cannot start. Every file operation of the session first checks `isCancelled`
 * and the account again, so nothing is uploaded after sync is turned off or the account changes.
 */
export async function openSyncSession(
    { cloudDirectory, network }: Pick<SyncServices, 'cloudDirectory' | 'network'>,
    repository: SyncStateRepository,
    isCancelled: () => boolean,
): Promise<SyncSession> {
    const deviceId = await repository.getDeviceId();
    const accountId = await cloudDirectory.getAccountId();
    if (!(await repository.bindAccount(accountId, deviceId))) throw new CloudError('accountChanged');
    if (!(await network.isOnline())) throw new CloudError('offline');

    async function runChecked<Result>(operation: () => Promise<Result>): Promise<Result> {
        if ((await cloudDirectory.getAccountId()) !== accountId) throw new CloudError('accountChanged');
        if (isCancelled()) throw new CloudError('cancelled');
        return operation();
    }

    const directory: CloudDirectory = {
        getAccountId: () => Promise.resolve(accountId),
        listFiles: () => runChecked(() => cloudDirectory.listFiles()),
        readFile: (name) => runChecked(() => cloudDirectory.readFile(name)),
        writeFile: (name, bytes) => runChecked(() => cloudDirectory.writeFile(name, bytes)),
        deleteFile: (name) => runChecked(() => cloudDirectory.deleteFile(name)),
        getUploadStatus: () => runChecked(() => cloudDirectory.getUploadStatus()),
        subscribeToChanges: (listener) => cloudDirectory.subscribeToChanges(listener),
    };
    return { directory, deviceId };
}
