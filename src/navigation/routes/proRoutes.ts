import type { RouteTable } from '../routeTable';

export type ProParams = {
    Upgrade: undefined;
    Document: { documentId: 'privacy' | 'terms' };
};

export const proRoutes: RouteTable<ProParams> = {
    Upgrade: { component: () => null },
    Document: { component: () => null },
};
