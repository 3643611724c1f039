import type { Unsubscribe } from '../services/core';
import type { Services } from '../services/services';
import { type BackupController, createBackupController } from './backup/backupController';
import { type BillingController, createBillingController } from './billing/billingController';
import { type CardActions, createCardActions } from './cardActions';
import { type CoreStore, createCoreStore } from './coreStore';
import { createGoalController, type GoalController } from './goals/goalController';
import { createImageController, type ImageController } from './images/imageController';
import { startMaintenance } from './maintenance';
import { createSquareActions, type SquareActions } from './squareActions';
import { createSyncController, type SyncController } from './sync/syncController';
import { createWidgetController, type WidgetController } from './widgets/widgetController';

export interface AppStore extends CoreStore {
    cardActions: CardActions;
    squareActions: SquareActions;
    backup: BackupController;
    billing: BillingController;
    goals: GoalController;
    images: ImageController;
    sync: SyncController;
    widgets: WidgetController;
    /** Starts the timers and subscriptions. The returned function stops them. */
    start(): Unsubscribe;
}

/** Builds the store outside React, so that a background task can use it too. */
export function createAppStore(services: Services): AppStore {
    const store = createCoreStore(services);
    const cardActions = createCardActions(store, services.system);
    const context = { services, store, cardActions };
    const billing = createBillingController(context);
    const backup = createBackupController(context);
    const goals = createGoalController(context);
    const controllers = {
        billing,
        images: createImageController(context),
        widgets: createWidgetController(context, billing),
        sync: createSyncController(context, billing),
    };

    function start(): Unsubscribe {
        const stopFunctions = [
            startMaintenance(store, services.system),
            ...Object.values(controllers).map((controller) => controller.start()),
        ];
        return () => stopFunctions.forEach((stop) => stop());
    }

    return { ...store, cardActions, squareActions: createSquareActions(context), backup, goals, ...controllers, start };
}
