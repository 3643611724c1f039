import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { BackupParams } from './routes/backupRoutes';
import type { CardParams } from './routes/cardRoutes';
import type { GoalParams } from './routes/goalRoutes';
import type { ImageParams } from './routes/imageRoutes';
import type { ProParams } from './routes/proRoutes';
import type { SyncParams } from './routes/syncRoutes';
import type { WidgetParams } from './routes/widgetRoutes';

export type RouteParams = CardParams & ImageParams & ProParams & WidgetParams & SyncParams & GoalParams & BackupParams;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export interface ScreenProps<Name extends keyof RouteParams> {
    route: RouteProp<RouteParams, Name>;
}
