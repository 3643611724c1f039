import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Timestamp } from '../../domain/types';
import { useAppState, useAppStore, useServices } from '../../hooks/appContext';
import { useIsAllowed } from '../../hooks/usePlanAccess';
import { translate } from '../../i18n/translate';
import type { SyncState } from '../../state/sync/syncController';
import { formatLastSync } from './formatLastSync';
import { describeSyncError, type SyncProblem, type SyncProvider } from './syncProblems';

const CLOCK_INTERVAL_MS = 30_000;

export interface SyncStatus extends SyncState {
    provider: SyncProvider;
    isAllowed: boolean;
    isEnabled: boolean;
    hasSynced: boolean;
    problem: SyncProblem | null;
    /** `Syncing…`, the time of the last sync, or what sync is for while it is off. */
    statusLine: string;
    lastSyncLine: string;
}

function useCurrentTime(): Timestamp {
    const { system } = useServices();
    const [now, setNow] = useState(() => system.getTime());
    useEffect(() => {
        const timer = setInterval(() => setNow(system.getTime()), CLOCK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [system]);
    return now;
}

export function useSyncStatus(): SyncStatus {
    const { sync, billing } = useAppStore();
    const provider = useServices().directoryPicker ? 'folder' : 'iCloud';
    const syncState = useStore(sync.state);
    const needsConnection = useStore(billing.state, (state) => state.needsConnection);
    const { syncEnabled, lastSyncAt, syncError } = useAppState((state) => state.settings);
    const locale = useAppState((state) => state.locale);
    const lastSyncLine = formatLastSync(lastSyncAt, useCurrentTime(), locale);

    useEffect(() => void sync.refreshDirectoryName(), [sync]);

    const { activity } = syncState;
    const isBusy = activity === 'syncing' || activity === 'uploading';
    const enabledLine = isBusy ? translate(`sync.status.${activity}`) : lastSyncLine;
    return {
        ...syncState,
        provider,
        isAllowed: useIsAllowed({ type: 'sync' }),
        isEnabled: syncEnabled,
        hasSynced: lastSyncAt !== null,
        problem: syncEnabled && syncError !== null ? describeSyncError(syncError, { provider, needsConnection }) : null,
        statusLine: syncEnabled ? enabledLine : translate('sync.status.off'),
        lastSyncLine,
    };
}
