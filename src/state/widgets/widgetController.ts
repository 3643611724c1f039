import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';

export interface WidgetController {
    start(): Unsubscribe;
}

export function createWidgetController(context: ControllerContext): WidgetController {
    return { start: () => () => undefined };
}
