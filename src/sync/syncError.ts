import type { SystemService } from '../services/core';
import { CLOUD_ERROR_CODES, CloudError } from './cloudError';

/** The values of `Settings.syncError`. */
export const SYNC_ERROR_CODES = [...CLOUD_ERROR_CODES, 'newerVersion', 'fileFailed', 'proEnded', 'unknown'] as const;
export type SyncErrorCode = (typeof SYNC_ERROR_CODES)[number];

export type ErrorLogger = SystemService['logError'];

export function getErrorCode(error: unknown): SyncErrorCode {
    return error instanceof CloudError ? error.code : 'unknown';
}

/** Runs an operation on one file. Logs a failure and resolves to undefined, unless it is a `CloudError`. */
export async function tryFileOperation<Result>(
    fileName: string,
    operation: () => Promise<Result>,
    logError: ErrorLogger,
): Promise<Result | undefined> {
    try {
        return await operation();
    } catch (error) {
        if (error instanceof CloudError) throw error;
        logError(`Syncing fileName=${fileName} failed`, error);
        return undefined;
    }
}
