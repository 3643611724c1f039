import type { DesktopApp } from './DesktopApp';

export const DBUS = 'org.freedesktop.DBus';
const DBUS_PATH = '/org/freedesktop/DBus';

/** Calls a method on the session bus that runInSession.sh starts, and returns the reply as GVariant text. */
export function callMethod(app: DesktopApp, busName: string, objectPath: string, method: string, ...args: string[]) {
    const target = ['--dest', busName, '--object-path', objectPath, '--method', method];
    return app.runProgram('gdbus', 'call', '--session', ...target, '--', ...args);
}

export function listBusNames(app: DesktopApp) {
    return [...callMethod(app, DBUS, DBUS_PATH, `${DBUS}.ListNames`).matchAll(/'(.+?)'/g)].map(([, name]) => name);
}

export function isOwnedByApp(app: DesktopApp, busName: string) {
    try {
        const reply = callMethod(app, DBUS, DBUS_PATH, `${DBUS}.GetConnectionUnixProcessID`, busName);
        return reply === `(uint32 ${app.processId},)`;
    } catch (error) {
        // The listing includes the connection of the gdbus process that requested it.
        if (error.stderr.includes('NameHasNoOwner')) return false;
        throw error;
    }
}
