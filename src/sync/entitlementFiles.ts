import type { Entitlement } from '../domain/entitlement';
import type { CloudDirectory } from '../services/sync';
import { entitlementFileFormat, readJsonFile } from './fileFormats';
import { isEntitlementFileName } from './fileNames';
import { type ErrorLogger, tryFileOperation } from './syncError';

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
