import type { Unsubscribe } from '../../services/core';
import type { SyncScheduler } from '../../sync/syncScheduler';
import type { BillingController } from '../billing/billingController';
import type { ControllerContext } from '../controllerContext';

/** Connects the scheduler to its triggers whenever sync is on. While it is off, nothing observes the cloud. */
export function subscribeToSyncTriggers(
    { services, store }: ControllerContext,
    billingState: BillingController['state'],
    scheduler: SyncScheduler,
): Unsubscribe {
    const { backgroundSync, cloudDirectory, network, system } = services;
    const syncNow = (): void => void scheduler.syncNow();
    let subscriptions: Unsubscribe[] = [];

    function connectTriggers(): void {
        scheduler.start();
        subscriptions = [
            store.subscribeToDocuments(scheduler.notifyLocalChange),
            cloudDirectory.subscribeToChanges(scheduler.notifyRemoteChange),
            network.subscribeToReconnect(syncNow),
            // Leaving the foreground syncs too, because the system suspends the timer of a recent change.
            system.subscribeToForeground(syncNow),
            store.state.subscribe((current, previous) => {
                if (current.isPro !== previous.isPro) syncNow();
            }),
            billingState.subscribe((current, previous) => {
                if (current.entitlement !== previous.entitlement) scheduler.notifyLocalChange();
            }),
        ];
    }

    function disconnectTriggers(): void {
        scheduler.stop();
        subscriptions.forEach((unsubscribe) => unsubscribe());
        subscriptions = [];
    }

    function applyEnabled(isEnabled: boolean): void {
        if (isEnabled) connectTriggers();
        else disconnectTriggers();
        backgroundSync
            ?.setEnabled(isEnabled)
            .catch((error: unknown) => system.logError(`Setting the background task to ${isEnabled} failed`, error));
    }

    const unsubscribeFromSettings = store.state.subscribe(({ settings }, previous) => {
        if (settings.syncEnabled !== previous.settings.syncEnabled) applyEnabled(settings.syncEnabled);
    });
    if (store.state.getState().settings.syncEnabled) {
        applyEnabled(true);
        syncNow();
    }

    return () => {
        unsubscribeFromSettings();
        disconnectTriggers();
    };
}
