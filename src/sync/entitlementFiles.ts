import type { Entitlement } from '../domain/entitlement';
import type { CloudDirectory, CloudFile } from '../services/sync';
import { entitlementFileFormat, readJsonFile, writeJsonFile } from './fileFormats';
import { formatEntitlementFileName, isEntitlementFileName } from './fileNames';
import { type ErrorLogger, tryFileOperation } from './syncError';
import type { SyncSession } from './syncSession';
import type { SyncStateRepository } from './syncStateRepository';

/**
 * Resolves to the most recently checked entitlement that any phone wrote, or to null when no file is valid.
 * Pass the result through `getHonouredEntitlement`.
 */
export async function readSharedEntitlement(
    directory: CloudDirectory,
    logError: ErrorLogger,
): Promise<Entitlement | null> {
    const files = (await directory.listFiles()).filter(({ name }) => isEntitlementFileName(name));
    let latest: Entitlement | null = null;
    for (const file of files) {
        const result = await tryFileOperation(
            file.name,
            () => readJsonFile(directory, file, entitlementFileFormat),
            logError,
        );
        if (result?.status === 'ok' && result.value.checkedAt > (latest?.checkedAt ?? 0)) latest = result.value;
    }
    return latest;
}

/** Writes this phone's entitlement file unless `files` shows that it is current. */
export async function publishEntitlement(
    { directory, deviceId }: SyncSession,
    files: readonly CloudFile[],
    entitlement: Entitlement,
    repository: SyncStateRepository,
): Promise<void> {
    const name = formatEntitlementFileName(deviceId);
    const text = entitlementFileFormat.encode(entitlement);
    const published = repository.getPublishedEntitlement();
    const listedVersion = files.find((file) => file.name === name)?.version;
    if (published?.text === text && published.fileVersion === listedVersion) return;
    const fileVersion = await writeJsonFile(directory, name, entitlementFileFormat, entitlement);
    await repository.savePublishedEntitlement({ text, fileVersion });
}
