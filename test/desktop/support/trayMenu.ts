import type { DesktopApp } from './DesktopApp';
import { callMethod, DBUS, isOwnedByApp, listBusNames } from './sessionBus';

/** The objects that the appindicator library exports for a panel. */
const ITEM_PATH = '/org/ayatana/NotificationItem/tray_icon_tray_app_daubly';
const MENU_PATH = `${ITEM_PATH}/Menu`;

function isTrayConnection(app: DesktopApp, busName: string) {
    try {
        return callMethod(app, busName, ITEM_PATH, `${DBUS}.Introspectable.Introspect`).includes('StatusNotifierItem');
    } catch (error) {
        if (/UnknownMethod|UnknownObject/.test(error.stderr)) return false;
        throw error;
    }
}

/** The app has several connections to the session bus, and one of them exports the tray item. */
function findTrayConnection(app: DesktopApp) {
    const connection = listBusNames(app)
        .filter((busName) => busName.startsWith(':') && isOwnedByApp(app, busName))
        .find((busName) => isTrayConnection(app, busName));
    if (!connection) throw new Error(`The process with id=${app.processId} exports no tray item`);
    return connection;
}

export function getTrayTitle(app: DesktopApp) {
    const property = ['org.kde.StatusNotifierItem', 'XAyatanaLabel'];
    return /'(.*)'/.exec(callMethod(app, findTrayConnection(app), ITEM_PATH, `${DBUS}.Properties.Get`, ...property))[1];
}

/** Activates a menu item as a panel does. */
export function clickTrayMenuItem(app: DesktopApp, label: string) {
    const connection = findTrayConnection(app);
    const layout = callMethod(app, connection, MENU_PATH, 'com.canonical.dbusmenu.GetLayout', '0', '-1', "['label']");
    const [, itemId] = new RegExp(`(\\d+), \\{'label': <'${label}'>`).exec(layout);
    callMethod(app, connection, MENU_PATH, 'com.canonical.dbusmenu.Event', itemId, 'clicked', '<0>', '0');
}
