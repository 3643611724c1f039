import { IdeasSheet } from '../../screens/goals/IdeasSheet';
import { NextPeriodScreen } from '../../screens/goals/NextPeriodScreen';
import { PasteListSheet } from '../../screens/goals/PasteListSheet';
import type { RouteTable } from '../routeTable';

export type GoalParams = {
    PasteList: { cardId: string };
    Ideas: { cardId: string };
    NextPeriod: { cardId: string };
};

export const goalRoutes: RouteTable<GoalParams> = {
    PasteList: { component: PasteListSheet, presentation: 'sheet' },
    Ideas: { component: IdeasSheet, presentation: 'sheet' },
    NextPeriod: { component: NextPeriodScreen, presentation: 'modal' },
};
