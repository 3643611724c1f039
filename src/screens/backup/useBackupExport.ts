import { useAppStore } from '../../hooks/appContext';
import { translate } from '../../i18n/translate';
import { MAX_BACKUP_MEGABYTES } from '../../storage/backupFormat';

/** Returns a function that exports a backup and reports the result in a toast. */
export function useBackupExport(): () => Promise<void> {
    const { backup, showToast } = useAppStore();
    return async () => {
        const result = await backup.exportBackup();
        if (result === 'shared' || result === 'cancelled') return;
        showToast({ message: translate(`backup.export.results.${result}`, { limit: MAX_BACKUP_MEGABYTES }) });
    };
}
