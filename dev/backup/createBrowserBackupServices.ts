import type { BackupServices } from '../../src/services/backup';
import { FakeBrowserBackupFiles } from './FakeBrowserBackupFiles';

export function createBrowserBackupServices(_parameters: URLSearchParams): BackupServices {
    return { backupFiles: new FakeBrowserBackupFiles() };
}
