import type { BackupServices } from '../../backup';

export function createDeviceBackupServices(): BackupServices {
    return {};
}
