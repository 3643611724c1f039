import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { phoneRoutes } from '../src/navigation/phoneRoutes';
import type { RouteTable } from '../src/navigation/routeTable';
import type { RouteParams } from '../src/navigation/types';
import { CardSelectionRoute } from './screens/CardSelectionRoute';
import { CardSwitcherSheet } from './screens/CardSwitcherSheet';
import { DesktopSettingsScreen } from './screens/DesktopSettingsScreen';
import { DesktopWallpaperScreen } from './screens/DesktopWallpaperScreen';
import { PopoverScreen } from './screens/PopoverScreen';

type DesktopRouteParams = RouteParams & { CardSwitcher: undefined };

export type DesktopNavigation = NativeStackNavigationProp<DesktopRouteParams>;

export const desktopRoutes: RouteTable<DesktopRouteParams> = {
    ...phoneRoutes,
    Cards: { component: PopoverScreen },
    Card: { component: CardSelectionRoute },
    CardSwitcher: { component: CardSwitcherSheet, presentation: 'sheet' },
    Settings: { component: DesktopSettingsScreen },
    Wallpaper: { component: DesktopWallpaperScreen },
};
