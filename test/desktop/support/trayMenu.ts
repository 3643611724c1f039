import type { DesktopApp } from './DesktopApp';

/** The objects that the appindicator library exports for a panel. */
const ITEM_PATH = '/org/ayatana/NotificationItem/tray_icon_tray_app_daubly';
const MENU_PATH = `${ITEM_PATH}/Menu`;
const BUS = { name: 'org.freedesktop.DBus', path: '/org/freedesktop/DBus' };

function callMethod(app: DesktopApp, busName: string, objectPath: string, method: string, ...args: string[]) {
    const target = ['--dest', busName, '--object-path', objectPath, '--method', method];
    return app.runProgram('gdbus', 'call', '--session', ...target, '--', ...args);
}

/** The app has several connections to the test's session bus, and one of them exports the tray item. */
function findTrayConnection(app: DesktopApp) {
    const names = callMethod(app, BUS.name, BUS.path, `${BUS.name}.ListNames`).match(/:\d+\.\d+/g);
    const connection = names.find((name) => {
        const processId = callMethod(app, BUS.name, BUS.path, `${BUS.name}.GetConnectionUnixProcessID`, name);
        if (processId !== `(uint32 ${app.processId},)`) return false;
        return callMethod(app, name, '/', `${BUS.name}.Introspectable.Introspect`).includes('name="org"');
    });
    if (!connection) throw new Error(`The process with id=${app.processId} exports no tray item`);
    return connection;
}

export function getTrayTitle(app: DesktopApp) {
    const property = ['org.kde.StatusNotifierItem', 'XAyatanaLabel'];
    return /'(.*)'/.exec(
        callMethod(app, findTrayConnection(app), ITEM_PATH, `${BUS.name}.Properties.Get`, ...property),
    )[1];
}

/** Activates a menu item as a panel does. */
export function clickTrayMenuItem(app: DesktopApp, label: string) {
    const connection = findTrayConnection(app);
    const layout = callMethod(app, connection, MENU_PATH, 'com.canonical.dbusmenu.GetLayout', '0', '-1', "['label']");
    const [, itemId] = new RegExp(`(\\d+), \\{'label': <'${label}'>`).exec(layout);
    callMethod(app, connection, MENU_PATH, 'com.canonical.dbusmenu.Event', itemId, 'clicked', '<0>', '0');
}
