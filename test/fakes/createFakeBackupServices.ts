import { FakeBackupFiles } from './FakeBackupFiles';

export function createFakeBackupServices() {
    return { backupFiles: new FakeBackupFiles() };
}
