import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { act, fireEvent } from '@testing-library/react-native';

import { buildDocument } from '../buildDocument';
import { createProServices } from '../fakes/createProServices';
import { TEST_TIME } from '../fakes/FakeSystem';
import { NodeCloudDirectory } from '../NodeCloudDirectory';
import { advanceTime, pressButton, pressByRole, renderApp } from '../renderApp';
import { getSettings } from '../sync/syncDevices';

const RECONNECT_TIME = TEST_TIME + 3_600_000;
const WAIT_TIMEOUT_MS = 30_000;

let directoryPath;

beforeEach(() => {
    directoryPath = mkdtempSync(path.join(tmpdir(), 'daubly-sync-'));
});

afterEach(() => rmSync(directoryPath, { recursive: true }));

/** File operations take real time, so this advances the fake timers until they have ended. */
async function waitUntil(isConditionMet) {
    const deadline = jest.getRealSystemTime() + WAIT_TIMEOUT_MS;
    while (!isConditionMet()) {
        if (jest.getRealSystemTime() > deadline) throw new Error(`Timed out waiting for ${isConditionMet}`);
        await advanceTime(250);
    }
}

/** Starts an App on the shared directory, turns sync on in Settings and opens the card. */
async function startSyncedApp(platform, documents) {
    const services = { ...createProServices(), cloudDirectory: new NodeCloudDirectory(directoryPath) };
    services.system.platform = platform;
    const app = await renderApp({ services, documents });
    await pressButton('Settings');
    await pressByRole('switch', /^Sync with iCloud/);
    await waitUntil(() => getSettings(app.store).lastSyncAt !== null);
    await pressButton('Back');
    await pressButton(/^January reset,/);
    return app;
}

it('acceptance check 11: an offline edit reaches the desktop on reconnect, and lastSyncAt updates', async () => {
    // Testing Library sends events only to the tree that was rendered last.
    const desktop = await startSyncedApp('desktop', [buildDocument({ goals: [] })]);
    const phone = await startSyncedApp('ios', []);

    phone.services.network.setOnline(false);
    await pressButton('Row 1, column 1: empty');
    fireEvent.changeText(phone.view.getByLabelText('Goal'), 'Run a 10K');
    await pressButton('Save');
    await waitUntil(() => getSettings(phone.store).syncError === 'offline');
    expect(desktop.view.getByRole('button', { name: 'Row 1, column 1: empty' })).toBeTruthy();

    phone.services.system.time = RECONNECT_TIME;
    await act(async () => phone.services.network.setOnline(true));
    await waitUntil(() => desktop.view.queryByRole('checkbox') && getSettings(phone.store).syncError === null);

    expect(desktop.view.getByRole('checkbox', { name: 'Row 1, column 1: Run a 10K' })).toBeTruthy();
    expect(getSettings(phone.store).lastSyncAt).toBe(RECONNECT_TIME);
});
