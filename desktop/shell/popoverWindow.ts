import { invoke } from '@tauri-apps/api/core';
import { listen } from '@tauri-apps/api/event';
import { getCurrentWindow, LogicalPosition } from '@tauri-apps/api/window';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemService } from '../../src/services/core';
import { findMonitorAt, getPrimaryMonitor } from './displays';
import { type Bounds, getPopoverPosition, POPOVER_SIZE } from './popoverPosition';

export const TRAY_ID = 'daubly';

/** In points. */
const MARGIN = 6;
const POPUP_DELAY_MS = 2000;

export interface PopoverWindow {
    state: StoreApi<{ isOpen: boolean }>;
    open(): void;
    close(): void;
    /** Keeps the popover open while a system dialog has the focus. */
    runDialog<Result>(showDialog: () => Promise<Result>): Promise<Result>;
    /** Ignores the loss of focus that the webview's own context menu or date picker is about to cause. */
    expectPopup(): void;
}

async function getTrayBounds(): Promise<Bounds | null> {
    type TrayRect = { position: Pick<Bounds, 'x' | 'y'>; size: Pick<Bounds, 'width' | 'height'> };
    const rect = await invoke<TrayRect | null>('get_tray_bounds', { trayId: TRAY_ID });
    return rect && { ...rect.position, ...rect.size };
}

async function getOpeningPosition(): Promise<LogicalPosition> {
    const trayBounds = await getTrayBounds();
    const { workArea, scaleFactor } = (trayBounds && (await findMonitorAt(trayBounds))) ?? (await getPrimaryMonitor());
    const { x, y } = getPopoverPosition({
        workArea: { ...workArea.position, ...workArea.size },
        trayBounds,
        popoverWidth: POPOVER_SIZE.width * scaleFactor,
        margin: MARGIN * scaleFactor,
    });
    // A physical position would be converted with the scale factor of the window's previous display.
    return new LogicalPosition(x / scaleFactor, y / scaleFactor);
}

export async function createPopoverWindow(logError: SystemService['logError']): Promise<PopoverWindow> {
    const appWindow = getCurrentWindow();
    const state = createStore(() => ({ isOpen: false }));
    let dialogCount = 0;
    let popupDeadline = 0;

    async function showWindow(): Promise<void> {
        await appWindow.setPosition(await getOpeningPosition());
        await appWindow.show();
        await appWindow.setFocus();
        state.setState({ isOpen: true });
    }

    function open(): void {
        showWindow().catch((error: unknown) => logError('Showing the popover failed', error));
    }

    function close(): void {
        if (dialogCount > 0) return;
        state.setState({ isOpen: false });
        appWindow.hide().catch((error: unknown) => logError('Hiding the popover failed', error));
    }

    async function runDialog<Result>(showDialog: () => Promise<Result>): Promise<Result> {
        dialogCount += 1;
        try {
            return await showDialog();
        } finally {
            await appWindow.setFocus().finally(() => (dialogCount -= 1));
        }
    }

    function expectPopup(): void {
        popupDeadline = performance.now() + POPUP_DELAY_MS;
    }

    await Promise.all([
        listen('popover-requested', open),
        appWindow.onFocusChanged(({ payload: isFocused }) => {
            if (isFocused) popupDeadline = 0;
            else if (performance.now() > popupDeadline) close();
        }),
        appWindow.onCloseRequested((event) => {
            event.preventDefault();
            close();
        }),
    ]);

    return { state, open, close, runDialog, expectPopup };
}
