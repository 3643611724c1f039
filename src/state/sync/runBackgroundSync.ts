import type { AppStore } from '../appStore';

/** Syncs and updates the widgets on a store that need not be started. Resolves to whether the sync succeeded. */
export async function runBackgroundSync(appStore: AppStore): Promise<boolean> {
    appStore.refreshCalendar();
    await appStore.billing.recheckIfDue();
    await appStore.sync.syncNow();
    await appStore.widgets.flush();
    return appStore.state.getState().settings.syncError === null;
}
