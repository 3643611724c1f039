import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';

export interface GoalController {
    start(): Unsubscribe;
}

export function createGoalController(context: ControllerContext): GoalController {
    return { start: () => () => undefined };
}
