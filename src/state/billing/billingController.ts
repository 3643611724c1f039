import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';

export interface BillingController {
    start(): Unsubscribe;
}

export function createBillingController(context: ControllerContext): BillingController {
    return { start: () => () => undefined };
}
