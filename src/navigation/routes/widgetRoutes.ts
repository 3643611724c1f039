import type { RouteTable } from '../routeTable';

export type WidgetParams = {
    AutomaticUpdates: undefined;
};

export const widgetRoutes: RouteTable<WidgetParams> = {
    AutomaticUpdates: { component: () => null },
};
