import { DocumentScreen } from '../../screens/document/DocumentScreen';
import { UpgradeScreen } from '../../screens/upgrade/UpgradeScreen';
import type { RouteTable } from '../routeTable';

/** What the user was doing when the plan refused it. Without an intent, Upgrade returns to the previous screen. */
export type UpgradeIntent = { type: 'createCard' } | { type: 'setDefaultTheme'; themeId: string };

export type ProParams = {
    Upgrade: { intent: UpgradeIntent } | undefined;
    Document: { documentId: 'privacy' | 'terms' };
};

export const proRoutes: RouteTable<ProParams> = {
    Upgrade: { component: UpgradeScreen, presentation: 'modal' },
    Document: { component: DocumentScreen },
};
