import { Menu, MenuItem } from '@tauri-apps/api/menu';
import { TrayIcon, type TrayIconEvent } from '@tauri-apps/api/tray';

import { getProgress } from '../../src/domain/progress';
import { formatFraction, formatProgressLine } from '../../src/i18n/formatProgress';
import { translate } from '../../src/i18n/translate';
import type { SystemService } from '../../src/services/core';
import type { CoreStore } from '../../src/state/coreStore';
import type { DesktopShell } from '../desktopContext';
import { getSelectedDocument, subscribeToSelectedCard } from '../selectedCard';
import { TRAY_ID } from './popoverWindow';
import { renderTrayIcon } from './trayIcon';

interface TrayText {
    /** Beside the icon. */
    title: string;
    /** The menu's first line, for the Linux panels that show no title. */
    summary: string;
    hasCard: boolean;
}

function getTrayText(store: CoreStore, hasProblem: boolean): TrayText {
    const document = getSelectedDocument(store);
    if (!document) return { title: '', summary: translate('desktop.tray.noCard'), hasCard: false };
    const progress = getProgress(document);
    // A single ampersand would mark a mnemonic.
    const summary = `${document.card.title.replaceAll('&', '&&')}: ${formatProgressLine(progress)}`;
    return { title: formatFraction(progress) + (hasProblem ? ' !' : ''), summary, hasCard: true };
}

/** A left click toggles the popover and a right click shows the menu. Linux shows the menu for both. */
export async function startTray(
    store: CoreStore,
    { popover, wallpaper, quit }: DesktopShell,
    logError: SystemService['logError'],
): Promise<void> {
    async function setWallpaper(): Promise<void> {
        await wallpaper.setWallpaper();
        if (wallpaper.state.getState().problem !== null) popover.open();
    }

    function handleEvent(event: TrayIconEvent): void {
        if (event.type !== 'Click' || event.button !== 'Left' || event.buttonState !== 'Down') return;
        if (popover.state.getState().isOpen) popover.close();
        else popover.open();
    }

    const [summaryItem, openItem, wallpaperItem, quitItem] = await Promise.all([
        MenuItem.new({ text: '', enabled: false }),
        MenuItem.new({ text: translate('desktop.tray.open'), action: popover.open }),
        MenuItem.new({ text: translate('desktop.wallpaper.set'), action: () => void setWallpaper() }),
        MenuItem.new({ text: translate('desktop.quit'), action: quit }),
    ]);
    const tray = await TrayIcon.new({
        id: TRAY_ID,
        icon: await renderTrayIcon(),
        iconAsTemplate: true,
        tooltip: translate('common.appName'),
        menu: await Menu.new({ items: [summaryItem, openItem, wallpaperItem, { item: 'Separator' }, quitItem] }),
        showMenuOnLeftClick: false,
        action: handleEvent,
    });

    let shownText: TrayText | undefined;
    function updateText(): void {
        const text = getTrayText(store, store.state.getState().hasSaveFailure || !!wallpaper.state.getState().problem);
        if (text.title === shownText?.title && text.summary === shownText.summary) return;
        shownText = text;
        Promise.all([
            tray.setTitle(text.title),
            summaryItem.setText(text.summary),
            wallpaperItem.setEnabled(text.hasCard),
        ]).catch((error: unknown) => logError('Updating the tray failed', error));
    }

    updateText();
    subscribeToSelectedCard(store, updateText);
    wallpaper.state.subscribe(updateText);
}
