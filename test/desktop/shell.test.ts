import { once } from 'node:events';
import { readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { BINARY_PATH } from './support/DesktopApp';
import { buildCurrentDocument, installDesktop, launchDesktop } from './support/launchDesktop';
import { clickTrayMenuItem, getTrayTitle } from './support/trayMenu';
import { waitUntil } from './support/waitUntil';

describe('the tray', () => {
    it('shows n/N after a tick', async () => {
        const { app, user } = await launchDesktop(buildCurrentDocument({ doneIndexes: [4] }));
        await user.click('Row 1, column 1');
        await waitUntil(() => expect(getTrayTitle(app)).toBe('2/9'));
    });

    it('opens the popover, which a launch at login leaves closed', async () => {
        const { app, user } = installDesktop(buildCurrentDocument());
        await app.launch('--hidden');
        await waitUntil(() => expect(getTrayTitle(app)).toBe('0/9'));
        expect(user.findWindows()).toHaveLength(0);
        await waitUntil(() => clickTrayMenuItem(app, 'Open Daubly'));
        await user.waitForFocusedWindow();
    });

    it('quits the app', async () => {
        const { app } = await launchDesktop();
        await waitUntil(() => clickTrayMenuItem(app, 'Quit Daubly'));
        await app.waitForExit();
    });
});

describe('the window', () => {
    it('closes on Escape', async () => {
        const { user } = await launchDesktop(buildCurrentDocument());
        await user.waitForText('0/9');
        user.pressKeys('Escape');
        await waitUntil(() => expect(user.findWindows()).toHaveLength(0));
    });

    it('closes when it loses the focus', async () => {
        const { app, user } = await launchDesktop();
        // A click on the empty desktop.
        app.runProgram('xdotool', 'mousemove', '100', '900', 'click', '1');
        await waitUntil(() => expect(user.findWindows()).toHaveLength(0));
    });

    it('stays open while its own dialog has the focus', async () => {
        const { user } = await launchDesktop();
        await user.click('Settings');
        await user.click('Sync folder');
        await user.waitForFocusedWindow('^Choose the folder');
        expect(user.findWindows()).toHaveLength(1);
        user.pressKeys('Escape');
        await user.waitForFocusedWindow();
    });

    it('stays open for the context menu of a text field', async () => {
        const { user } = await launchDesktop();
        await user.click('Make your first card');
        await user.click('Title', 'right');
        // The menu adds windows with the app's name.
        await waitUntil(() => expect(user.findWindows().length).toBeGreaterThan(1));
        user.pressKeys('Escape');
        await user.click('Save');
        await user.waitForText('0/9 done');
    });

    it('is opened by a second launch, which exits', async () => {
        const { app, user } = installDesktop(buildCurrentDocument());
        await app.launch('--hidden');
        await waitUntil(() => expect(getTrayTitle(app)).toBe('0/9'));
        app.runProgram(BINARY_PATH);
        await user.waitForFocusedWindow();
    });
});

describe('Open at login', () => {
    it('adds a login item that starts with the popover closed', async () => {
        const { app, user } = await launchDesktop();
        await user.click('Settings');
        await user.click('Open at login');
        const entryPath = path.join(app.homeDirectory, '.config/autostart/Daubly.desktop');
        await waitUntil(() => expect(readFileSync(entryPath, 'utf8')).toMatch(/^Exec=.*daubly.* --hidden$/m));
    });
});

describe('the webview', () => {
    it('cannot send a request to a server', async () => {
        const handleRequest = jest.fn((_, response) => response.end());
        const server = createServer(handleRequest).listen(0, '127.0.0.1').unref();
        await once(server, 'listening');
        const { app } = await launchDesktop();
        const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;

        const script = "return fetch(arguments[0], { mode: 'no-cors' }).then(() => 'sent', () => 'refused')";
        expect(await app.session.executeScript(script, url)).toBe('refused');
        expect(handleRequest).not.toHaveBeenCalled();
        server.close();
    });

    it('can neither read nor write a file outside its directories', async () => {
        const { app } = await launchDesktop();
        const filePath = path.join(app.homeDirectory, 'letter.txt');
        writeFileSync(filePath, 'original');

        const script = `
            const { invoke } = window.__TAURI_INTERNALS__;
            const headers = { path: encodeURIComponent(arguments[0]) };
            return Promise.all([
                invoke('plugin:fs|read_file', { path: arguments[0] }).catch(String),
                invoke('write_file_atomically', new Uint8Array(1), { headers }).catch(String),
            ]);`;
        const errors = await app.session.executeScript(script, filePath);
        expect(errors).toEqual([
            expect.stringContaining('forbidden'),
            expect.stringContaining('outside the file scope'),
        ]);
        expect(readFileSync(filePath, 'utf8')).toBe('original');
    });
});
