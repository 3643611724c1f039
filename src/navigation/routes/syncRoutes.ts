import { SyncScreen } from '../../screens/sync/SyncScreen';
import type { RouteTable } from '../routeTable';

export type SyncParams = {
    Sync: undefined;
};

export const syncRoutes: RouteTable<SyncParams> = {
    Sync: { component: SyncScreen },
};
