import { invoke } from '@tauri-apps/api/core';

import { translate } from '../../src/i18n/translate';
import type { DirectoryPicker } from '../../src/services/sync';
import type { PopoverWindow } from '../shell/popoverWindow';

export interface SyncDirectory {
    path: string;
    isIcloud: boolean;
}

/** Resolves to the picked directory, even if it is missing, or else to the iCloud container if that exists. */
export function getSyncDirectory(): Promise<SyncDirectory | null> {
    return invoke('get_sync_directory');
}

export function createDirectoryPicker(popover: PopoverWindow, onPick: () => void): DirectoryPicker {
    return {
        async pickDirectory() {
            const title = translate('desktop.dialogs.chooseFolder');
            const isPicked = await popover.runDialog(() => invoke<boolean>('pick_sync_directory', { title }));
            if (isPicked) onPick();
            return isPicked;
        },
        async getDirectoryName() {
            const directory = await getSyncDirectory();
            if (!directory) return null;
            return directory.isIcloud ? translate('desktop.iCloudDrive') : directory.path.replace(/.*\/(?=.)/, '');
        },
    };
}
