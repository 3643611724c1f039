import { createStore, type StoreApi } from 'zustand/vanilla';

import { isAllowed } from '../../domain/access';
import type { Settings } from '../../domain/types';
import { translate } from '../../i18n/translate';
import type { Unsubscribe } from '../../services/core';
import { CloudError } from '../../sync/cloudError';
import { isSyncFileName } from '../../sync/fileNames';
import { countDamagedFiles, selectQueuedDocuments } from '../../sync/syncCursor';
import { getErrorCode, type SyncErrorCode } from '../../sync/syncError';
import { createSyncScheduler, type SyncOutcome } from '../../sync/syncScheduler';
import { createSyncStateRepository } from '../../sync/syncStateRepository';
import type { BillingController } from '../billing/billingController';
import type { ControllerContext } from '../controllerContext';
import { createSyncRunner, type SyncResult } from './syncRunner';
import { subscribeToSyncTriggers } from './syncTriggers';

/** Results that a retry cannot change. */
const FINAL_RESULTS: readonly SyncResult[] = ['synced', 'proEnded', 'accountChanged', 'noDirectory', 'newerVersion'];

/** `syncEnabled`, `lastSyncAt` and `syncError` are in the settings. */
export interface SyncState {
    activity: 'idle' | 'syncing' | 'uploading' | 'removing';
    /** The size of the upload queue when the last sync ended. */
    queuedCardCount: number;
    damagedFileCount: number;
    directoryName: string | null;
}

/** `failed` means that the choice could not be read or stored; the error is logged. */
export type SyncActionResult = 'applied' | 'needsPro' | 'cancelled' | 'failed';

/** No method rejects. */
export interface SyncController {
    state: StoreApi<SyncState>;
    /** Turning sync on asks for a directory where one is needed, and accepts the current account. */
    setEnabled(isEnabled: boolean): Promise<SyncActionResult>;
    syncNow(): Promise<void>;
    /** Resumes after `accountChanged`: this device's cards are merged into the current account. */
    acceptAccount(): Promise<SyncActionResult>;
    /** Works without Pro, because the desktop finds its entitlement in the directory. */
    pickDirectory(): Promise<SyncActionResult>;
    refreshDirectoryName(): Promise<void>;
    /** Turns sync off and deletes the app's files of every device. Resolves to null on success. */
    removeCloudData(): Promise<SyncErrorCode | null>;
    start(): Unsubscribe;
}

export function createSyncController(
    context: ControllerContext,
    billing: Pick<BillingController, 'state' | 'recheck'>,
): SyncController {
    const { services, store } = context;
    const { cloudDirectory, directoryPicker, network, system } = services;
    const repository = createSyncStateRepository(services);
    const runSync = createSyncRunner(context, repository, () => billing.state.getState().entitlement);
    const scheduler = createSyncScheduler(runAndReport);
    const state = createStore<SyncState>(() => ({
        activity: 'idle',
        queuedCardCount: 0,
        damagedFileCount: 0,
        directoryName: null,
    }));

    const isEnabled = (): boolean => store.state.getState().settings.syncEnabled;
    const hasSyncAccess = (): boolean => isAllowed({ type: 'sync' }, store.state.getState());

    async function runAndReport(): Promise<SyncOutcome> {
        if (!isEnabled()) return 'finished';
        state.setState({ activity: 'syncing' });
        const result = await runSync();
        if (!isEnabled()) return 'finished';
        // Sync was turned off and on again, or Pro changed, during the run.
        if (result === 'cancelled') return 'retry';

        const cursor = repository.getCursor();
        state.setState({
            activity: result === 'uploading' ? 'uploading' : 'idle',
            queuedCardCount: selectQueuedDocuments(store.getDocuments(), cursor).length,
            damagedFileCount: countDamagedFiles(cursor),
        });
        await saveResult(result);
        return FINAL_RESULTS.includes(result) ? 'finished' : 'retry';
    }

    function saveResult(result: SyncResult): Promise<boolean> {
        if (!hasSyncAccess()) return store.updateSettings({ syncError: 'proEnded' });
        if (result === 'synced') return store.updateSettings({ syncError: null, lastSyncAt: system.getTime() });
        if (result === 'uploading') return store.updateSettings({ syncError: null });
        if (result === 'accountChanged' && store.state.getState().settings.syncError !== result) {
            store.showToast({ message: translate('sync.accountChangedToast') });
        }
        return store.updateSettings({ syncError: result });
    }

    async function runAction(name: string, action: () => Promise<SyncActionResult>): Promise<SyncActionResult> {
        try {
            return await action();
        } catch (error) {
            system.logError(`The sync action "${name}" failed`, error);
            return 'failed';
        }
    }

    async function refreshDirectoryName(): Promise<void> {
        try {
            state.setState({ directoryName: (await directoryPicker?.getDirectoryName()) ?? null });
        } catch (error) {
            system.logError('Reading the sync directory name failed', error);
            state.setState({ directoryName: null });
        }
    }

    async function acceptAccount(settingChanges: Partial<Settings> = {}): Promise<SyncActionResult> {
        await repository.acceptNextAccount();
        await store.updateSettings({ ...settingChanges, syncError: null });
        void scheduler.syncNow();
        return 'applied';
    }

    async function pickDirectory(): Promise<SyncActionResult> {
        if (!(await directoryPicker?.pickDirectory())) return 'cancelled';
        await refreshDirectoryName();
        if (system.platform === 'desktop') await billing.recheck();
        return acceptAccount();
    }

    async function enableSync(): Promise<SyncActionResult> {
        if (!hasSyncAccess()) return 'needsPro';
        await refreshDirectoryName();
        const needsDirectory = directoryPicker !== null && state.getState().directoryName === null;
        if (needsDirectory && (await pickDirectory()) === 'cancelled') return 'cancelled';
        return acceptAccount({ syncEnabled: true });
    }

    async function disableSync(): Promise<SyncActionResult> {
        await store.updateSettings({ syncEnabled: false, syncError: null });
        state.setState({ activity: 'idle' });
        return 'applied';
    }

    async function removeCloudData(): Promise<SyncErrorCode | null> {
        await disableSync();
        state.setState({ activity: 'removing' });
        await scheduler.waitUntilIdle();
        try {
            if (!(await network.isOnline())) throw new CloudError('offline');
            for (const { name } of await cloudDirectory.listFiles()) {
                if (isSyncFileName(name)) await cloudDirectory.deleteFile(name);
            }
            await store.updateSettings({ lastSyncAt: null });
            return null;
        } catch (error) {
            system.logError('Removing the cloud data failed', error);
            return getErrorCode(error);
        } finally {
            state.setState({ activity: 'idle' });
        }
    }

    return {
        state,
        setEnabled: (shouldEnable) => runAction('setEnabled', shouldEnable ? enableSync : disableSync),
        syncNow: scheduler.syncNow,
        acceptAccount: () => runAction('acceptAccount', acceptAccount),
        pickDirectory: () => runAction('pickDirectory', pickDirectory),
        refreshDirectoryName,
        removeCloudData,
        start: () => subscribeToSyncTriggers(context, billing.state, scheduler),
    };
}
