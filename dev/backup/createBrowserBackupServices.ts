import type { BackupServices } from '../../src/services/backup';

export function createBrowserBackupServices(parameters: URLSearchParams): BackupServices {
    return {};
}
