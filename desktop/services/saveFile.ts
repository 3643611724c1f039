import { save } from '@tauri-apps/plugin-dialog';

import type { PopoverWindow } from '../shell/popoverWindow';
import { writeFileAtomically } from './files';

/** Shows a save dialog that suggests `fileName`. Resolves to false when the user cancels it. */
export async function saveFile(popover: PopoverWindow, fileName: string, bytes: Uint8Array): Promise<boolean> {
    const path = await popover.runDialog(() => save({ defaultPath: fileName }));
    if (path !== null) await writeFileAtomically(path, bytes);
    return path !== null;
}
