import { useStore } from 'zustand';

import { useAppStore } from '../../hooks/appContext';
import type { BackupState } from '../../state/backup/backupController';

export function useBackupState(): BackupState {
    return useStore(useAppStore().backup.state);
}
