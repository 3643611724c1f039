import type { TranslationKey } from '../../i18n/translate';
import { SYNC_ERROR_CODES, type SyncErrorCode } from '../../sync/syncError';

export type SyncProvider = 'iCloud' | 'folder';
export type SyncProblemAction = 'openSettings' | 'chooseFolder' | 'acceptAccount' | 'openUpgrade';

type ProblemName<Key> = Key extends `sync.problems.${infer Name}.title` ? Name : never;

export interface SyncProblem {
    /** The key of its title and message under `sync.problems`. */
    name: ProblemName<TranslationKey>;
    /** Sync waits for the user's decision, so syncing now would change nothing. */
    isPaused?: boolean;
    tone: 'info' | 'error';
    action?: SyncProblemAction;
}

interface ProblemContext {
    provider: SyncProvider;
    /** Pro is off only because the store could not be reached. */
    needsConnection: boolean;
}

/** Maps `Settings.syncError` to what the user is told and offered. */
export function describeSyncError(syncError: string, { provider, needsConnection }: ProblemContext): SyncProblem {
    const isICloud = provider === 'iCloud';
    const problems: Record<SyncErrorCode, SyncProblem> = {
        offline: { name: 'offline', tone: 'info' },
        signedOut: { name: 'signedOut', tone: 'error', action: 'openSettings' },
        noDirectory: { name: 'noDirectory', tone: 'error', action: 'chooseFolder', isPaused: true },
        storageFull: { name: isICloud ? 'iCloudFull' : 'folderFull', tone: 'error' },
        accessLost: isICloud
            ? { name: 'iCloudAccessLost', tone: 'error', action: 'openSettings' }
            : { name: 'folderAccessLost', tone: 'error', action: 'chooseFolder' },
        accountChanged: {
            name: isICloud ? 'accountChanged' : 'folderChanged',
            tone: 'info',
            action: 'acceptAccount',
            isPaused: true,
        },
        newerVersion: { name: 'newerVersion', tone: 'error' },
        fileFailed: { name: 'fileFailed', tone: 'error' },
        proEnded: needsConnection
            ? { name: 'proUnconfirmed', tone: 'info', isPaused: true }
            : { name: 'proEnded', tone: 'info', action: 'openUpgrade', isPaused: true },
        cancelled: { name: 'unknown', tone: 'error' },
        unknown: { name: 'unknown', tone: 'error' },
    };
    return problems[SYNC_ERROR_CODES.find((code) => code === syncError) ?? 'unknown'];
}
