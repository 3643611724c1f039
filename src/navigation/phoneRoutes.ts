import { backupRoutes } from './routes/backupRoutes';
import { cardRoutes } from './routes/cardRoutes';
import { goalRoutes } from './routes/goalRoutes';
import { imageRoutes } from './routes/imageRoutes';
import { proRoutes } from './routes/proRoutes';
import { syncRoutes } from './routes/syncRoutes';
import { widgetRoutes } from './routes/widgetRoutes';
import type { RouteTable } from './routeTable';
import type { RouteParams } from './types';

export const phoneRoutes: RouteTable<RouteParams> = {
    ...cardRoutes,
    ...imageRoutes,
    ...proRoutes,
    ...widgetRoutes,
    ...syncRoutes,
    ...goalRoutes,
    ...backupRoutes,
};
