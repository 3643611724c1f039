import { AddWidgetScreen } from '../../screens/widgets/AddWidgetScreen';
import { AutomaticUpdatesScreen } from '../../screens/widgets/AutomaticUpdatesScreen';
import { WidgetCardSheet } from '../../screens/widgets/WidgetCardSheet';
import type { RouteTable } from '../routeTable';

export type WidgetParams = {
    /** Without parameters, Android offers the widget card. */
    AutomaticUpdates: { cardId: string } | undefined;
    WidgetCard: undefined;
    AddWidget: undefined;
};

export const widgetRoutes: RouteTable<WidgetParams> = {
    AutomaticUpdates: { component: AutomaticUpdatesScreen },
    WidgetCard: { component: WidgetCardSheet, presentation: 'sheet' },
    AddWidget: { component: AddWidgetScreen },
};
