import type { Unsubscribe } from '../../services/core';
import type { ControllerContext } from '../controllerContext';

export interface BackupController {
    start(): Unsubscribe;
}

export function createBackupController(context: ControllerContext): BackupController {
    return { start: () => () => undefined };
}
