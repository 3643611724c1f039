import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { DesktopApp } from './support/DesktopApp';
import { buildCurrentDocument, installDesktop, launchDesktop } from './support/launchDesktop';
import { getTrayTitle } from './support/trayMenu';
import { waitUntil } from './support/waitUntil';

const SET_BUTTON = 'Set as desktop wallpaper';
const SUCCESS_MESSAGE = 'Your desktop now shows this card.';
const XFCE_PROPERTY = ['--channel=xfce4-desktop', '--property=/backdrop/screen0/monitorscreen/workspace0/last-image'];

function getGnomeWallpaperPath(app: DesktopApp, key = 'picture-uri') {
    return fileURLToPath(app.runProgram('gsettings', 'get', 'org.gnome.desktop.background', key).slice(1, -1));
}

function readPngSize(filePath: string) {
    const bytes = readFileSync(filePath);
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
}

async function launchWithEnvironment(environment: Record<string, string>) {
    const { app, user } = installDesktop(buildCurrentDocument());
    Object.assign(app.environment, environment);
    await app.launch();
    return { app, user };
}

describe('the desktop wallpaper', () => {
    it('has the pixel size of the display, and the GNOME settings point to it', async () => {
        const { app, user } = await launchDesktop(buildCurrentDocument());
        await user.click(SET_BUTTON);
        await user.waitForText(SUCCESS_MESSAGE);

        const filePath = getGnomeWallpaperPath(app);
        expect(filePath).toContain(app.dataDirectory);
        expect(readPngSize(filePath)).toEqual({ width: 1920, height: 1080 });
        expect(getGnomeWallpaperPath(app, 'picture-uri-dark')).toBe(filePath);
    });

    it('is set on Xfce', async () => {
        const { app, user } = await launchWithEnvironment({ XDG_CURRENT_DESKTOP: 'XFCE' });
        app.runProgram('xfconf-query', ...XFCE_PROPERTY, '--create', '--type=string', '--set=previous.png');
        await user.click(SET_BUTTON);
        await user.waitForText(SUCCESS_MESSAGE);
        expect(readPngSize(app.runProgram('xfconf-query', ...XFCE_PROPERTY))).toEqual({ width: 1920, height: 1080 });
    });

    it('replaces the file with a new one under a new name after a tick, once updates are on', async () => {
        const { app, user } = await launchDesktop(buildCurrentDocument());
        await user.click('Theme and photo');
        await user.click('Keep wallpaper updated');
        await waitUntil(() => expect(getGnomeWallpaperPath(app)).toContain(app.dataDirectory));
        const firstPath = getGnomeWallpaperPath(app);
        const firstImage = readFileSync(firstPath);

        await user.click('Back');
        await user.click('Row 1, column 1');

        await waitUntil(() => expect(existsSync(firstPath)).toBe(false));
        expect(readFileSync(getGnomeWallpaperPath(app)).equals(firstImage)).toBe(false);
    });

    it('reports a setting that the system accepts but does not keep', async () => {
        const { app, user } = await launchWithEnvironment({ GSETTINGS_BACKEND: 'memory' });
        await user.click(SET_BUTTON);
        await user.waitForText('Your desktop didn’t take the new wallpaper');
        await waitUntil(() => expect(getTrayTitle(app)).toBe('0/9 !'));
    });

    it('reports an unsupported desktop environment', async () => {
        const { user } = await launchWithEnvironment({ XDG_CURRENT_DESKTOP: 'sway' });
        await user.click(SET_BUTTON);
        await user.waitForText('This desktop isn’t supported');
    });
});
