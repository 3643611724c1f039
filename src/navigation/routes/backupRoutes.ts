import type { RouteTable } from '../routeTable';

export type BackupParams = {
    ReturningUser: undefined;
};

export const backupRoutes: RouteTable<BackupParams> = {
    ReturningUser: { component: () => null },
};
