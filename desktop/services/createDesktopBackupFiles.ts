import { open } from '@tauri-apps/plugin-dialog';
import { readTextFile, stat } from '@tauri-apps/plugin-fs';

import { translate } from '../../src/i18n/translate';
import type { BackupFiles } from '../../src/services/backup';
import type { PopoverWindow } from '../shell/popoverWindow';
import { saveFile } from './saveFile';

export function createDesktopBackupFiles(popover: PopoverWindow): BackupFiles {
    return {
        async exportFile(fileName, text) {
            return (await saveFile(popover, fileName, new TextEncoder().encode(text))) ? 'saved' : 'cancelled';
        },
        async pickFile() {
            const path = await popover.runDialog(() => open({ title: translate('desktop.dialogs.openBackup') }));
            if (path === null) return null;
            return { byteCount: (await stat(path)).size, readText: () => readTextFile(path) };
        },
    };
}
