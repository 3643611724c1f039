import { RestoreScreen } from '../../screens/backup/RestoreScreen';
import { ReturningUserSheet } from '../../screens/backup/ReturningUserSheet';
import type { RouteTable } from '../routeTable';

export type BackupParams = {
    ReturningUser: undefined;
    /** Shows the backup controller's `chosenFile`. */
    Restore: undefined;
};

export const backupRoutes: RouteTable<BackupParams> = {
    ReturningUser: { component: ReturningUserSheet, presentation: 'sheet' },
    Restore: { component: RestoreScreen, presentation: 'modal' },
};
