import type { RouteTable } from '../routeTable';

export type GoalParams = {
    PasteList: { cardId: string };
    Ideas: { cardId: string };
};

export const goalRoutes: RouteTable<GoalParams> = {
    PasteList: { component: () => null },
    Ideas: { component: () => null },
};
