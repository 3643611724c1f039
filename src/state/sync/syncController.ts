import type { Unsubscribe } from '../../services/core';
import type { BillingController } from '../billing/billingController';
import type { ControllerContext } from '../controllerContext';

export interface SyncController {
    start(): Unsubscribe;
}

export function createSyncController(context: ControllerContext, billing: BillingController): SyncController {
    return { start: () => () => undefined };
}
