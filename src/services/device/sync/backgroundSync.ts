import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { AppStore } from '../../../state/appStore';
import { runBackgroundSync } from '../../../state/sync/runBackgroundSync';
import type { BackgroundSyncService } from '../../sync';

const TASK_NAME = 'sync';

/** The shortest interval that Android allows. Both systems treat it as a minimum. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const deviceBackgroundSync: BackgroundSyncService = {
    setEnabled: (isEnabled) =>
        isEnabled
            ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
            : unregisterTaskAsync(TASK_NAME),
};

/** Must be called while the entry module loads: the system can start the task without rendering the app. */
export function defineBackgroundSyncTask(appStore: AppStore): void {
    defineTask(TASK_NAME, async () => {
        const hasSucceeded = await runBackgroundSync(appStore);
        return hasSucceeded ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
    });
}
