import { getCurrentWindow } from '@tauri-apps/api/window';
import { confirm, message } from '@tauri-apps/plugin-dialog';

import { translate } from '../../src/i18n/translate';
import type { CoreStore } from '../../src/state/coreStore';
import { formatError } from '../services/errorLog';
import type { PopoverWindow } from './popoverWindow';

/** The process exits with its only window. */
function exitProcess(): Promise<void> {
    return getCurrentWindow().destroy();
}

function confirmDataLoss(): Promise<boolean> {
    return confirm(translate('desktop.unsaved.message'), {
        title: translate('common.saveFailure.title'),
        kind: 'warning',
        okLabel: translate('desktop.unsaved.confirm'),
        cancelLabel: translate('common.cancel'),
    });
}

export async function quitAfterSaving(store: CoreStore, popover: PopoverWindow): Promise<void> {
    if ((await store.retrySave()) || (await popover.runDialog(confirmDataLoss))) await exitProcess();
}

/** Without a tray icon or a window the process would keep running unseen. */
export async function quitAfterStartFailure(error: unknown): Promise<void> {
    const text = translate('desktop.startFailure.message', { detail: formatError(error) });
    await message(text, { title: translate('desktop.startFailure.title'), kind: 'error' });
    await exitProcess();
}
