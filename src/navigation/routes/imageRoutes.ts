import type { RouteTable } from '../routeTable';

export type ImageParams = {
    Wallpaper: { cardId: string };
    Share: { cardId: string };
};

export const imageRoutes: RouteTable<ImageParams> = {
    Wallpaper: { component: () => null },
    Share: { component: () => null },
};
