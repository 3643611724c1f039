import { copyFileSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { fireEvent, screen } from '@testing-library/react-native';

import { translate } from '../../src/i18n/translate';
import { getSquareAt } from '../buildDocument';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedPlan } from '../fakes/createProServices';
import { NodeCloudDirectory } from '../NodeCloudDirectory';
import { advanceTime, pressButton, pressByRole, renderApp } from '../renderApp';
import type { DesktopApp } from './support/DesktopApp';
import { buildCurrentDocument, installDesktop } from './support/launchDesktop';
import { getTrayTitle } from './support/trayMenu';
import { waitUntil } from './support/waitUntil';

// The phone's real file operations finish at any time, also outside `act`.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Waits while the phone's fake timers run. */
function waitOnPhone(assertion: () => void) {
    return waitUntil(async () => {
        await advanceTime(500);
        assertion();
    });
}

function readLastSyncAt(app: DesktopApp) {
    return JSON.parse(readFileSync(path.join(app.dataDirectory, 'user/settings'), 'utf8')).lastSyncAt;
}

/** Renders the phone's App with Pro and one card, and syncs it to `directoryPath`. */
async function startPhone(directoryPath: string) {
    mkdirSync(directoryPath, { recursive: true });
    const services = { ...createFakeServices(), cloudDirectory: new NodeCloudDirectory(directoryPath) };
    services.system.time = jest.getRealSystemTime();
    const document = buildCurrentDocument();
    const { store } = await renderApp({ services: seedPlan(services, 'yearly'), documents: [document] });
    const getSettings = () => store.state.getState().settings;
    await pressButton('Settings');
    await pressByRole('switch', new RegExp(translate('sync.toggle.iCloud')));
    await waitOnPhone(() => expect(getSettings().lastSyncAt).not.toBeNull());
    await pressButton('Back');
    await pressButton(/^This year,/);
    return { services, getSettings, cardId: document.card.id };
}

/** Connects a new desktop installation through Upgrade and the directory picker. */
async function startConnectedDevices() {
    const { app, user } = installDesktop();
    const directoryPath = path.join(app.homeDirectory, 'Cloud');
    const phone = await startPhone(directoryPath);
    await app.launch();
    await user.click('Settings');
    await user.click(translate('sync.toggle.folder'));
    await user.waitForText('Get Pro on your phone');
    await user.click('Sync folder');
    await user.choosePath('^Choose the folder', directoryPath);
    await user.click('Back');
    await user.waitForText('Last synced just now');
    await user.waitForText('0/9 done');
    return { app, user, phone, directoryPath };
}

describe('sync with the phone', () => {
    it('acceptance check 11: an offline edit reaches the desktop on reconnect, and a desktop tick comes back', async () => {
        const { app, user, phone } = await startConnectedDevices();
        const { network, system } = phone.services;
        const [phoneSyncTime, desktopSyncTime] = [phone.getSettings().lastSyncAt, readLastSyncAt(app)];

        network.setOnline(false);
        system.time = jest.getRealSystemTime();
        const square = screen.getByRole('checkbox', { name: /^Row 1, column 1/ });
        fireEvent(square, 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
        fireEvent.changeText(screen.getByLabelText('Goal'), 'Swim a mile');
        await pressButton('Save');
        await waitOnPhone(() => expect(phone.getSettings().syncError).toBe('offline'));
        expect(getSquareAt(app.readDocument(phone.cardId), 0).text).toBe('Goal 1');

        network.setOnline(true);
        await waitOnPhone(() => expect(phone.getSettings().lastSyncAt).toBeGreaterThan(phoneSyncTime));
        await user.waitForControl('Row 1, column 1: Swim a mile');
        await waitUntil(() => expect(readLastSyncAt(app)).toBeGreaterThan(desktopSyncTime));

        await user.click('Row 1, column 1');
        await waitOnPhone(() => screen.getByRole('checkbox', { name: /Swim a mile/, checked: true }));
        expect(app.readErrorLog()).toBe('');
    });

    it('updates the tray after a phone tick when the app was restarted with the popover closed', async () => {
        const { app } = await startConnectedDevices();
        await app.kill();
        await app.launch('--hidden');
        await waitUntil(() => expect(getTrayTitle(app)).toBe('0/9'));

        const square = screen.getByRole('checkbox', { name: /^Row 1, column 1/ });
        fireEvent(square, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });

        await waitOnPhone(() => expect(getTrayTitle(app)).toBe('1/9'));
    });

    it('keeps its cards and shows the problem when the directory disappears', async () => {
        const { user, directoryPath } = await startConnectedDevices();
        renameSync(directoryPath, `${directoryPath} moved`);
        await user.waitForText('Daubly can’t open the folder');
        expect(await user.getText()).toContain('0/9 done');
    });

    it('finds Pro in the iCloud container without a picker, and then allows a background photo', async () => {
        const { app, user } = installDesktop(buildCurrentDocument());
        const photoPath = path.join(app.homeDirectory, 'photo.png');
        copyFileSync('assets/icon.png', photoPath);
        await startPhone(app.iCloudDirectory);
        await app.launch();
        await user.waitForText('Turn on sync to see your phone’s cards here');

        await user.click('Theme and photo');
        await user.click('Background photo');
        await user.choosePath('^Choose a background photo', photoPath);

        await user.waitForControl('Photo opacity');
        expect(readdirSync(path.join(app.dataDirectory, 'photos'))).toEqual([expect.stringMatching(/\.jpg$/)]);
    });
});
