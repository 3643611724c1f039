import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { createProServices } from '../../../test/fakes/createProServices';
import { FakeCloud } from '../../../test/fakes/FakeCloudDirectory';
import { advanceTime, chooseAction, pressButton, pressByRole, renderApp } from '../../../test/renderApp';
import { createDevice, editSquare, enableSync, getSettings, listCloudNames } from '../../../test/sync/syncDevices';
import { CloudError } from '../../sync/cloudError';
import { CHANGE_DELAY_MS } from '../../sync/syncScheduler';

const pressSyncSwitch = () => pressByRole('switch', /^Sync /);

async function openSettings(services = createProServices()) {
    const document = buildDocument();
    const app = await renderApp({ services, documents: [document] });
    await pressButton('Settings');
    return { ...app, cloud: services.cloudDirectory.cloud, cardId: document.card.id };
}

async function openSettingsWithSyncOn(services = createProServices()) {
    const app = await openSettings(services);
    await pressSyncSwitch();
    return app;
}

function createFolderServices() {
    let directoryName = null;
    const directoryPicker = {
        pickDirectory: jest.fn(async () => Boolean((directoryName = 'Goals'))),
        getDirectoryName: async () => directoryName,
    };
    return { ...createProServices(), directoryPicker };
}

it('opens Upgrade for a free user', async () => {
    await openSettings(createFakeServices());

    await pressButton(/^Sync with iCloud/);

    expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Sync with iCloud/ })).toBeNull();
});

it('turns sync on for a user who bought Pro from its row', async () => {
    await openSettings(createFakeServices());
    await pressButton(/^Sync with iCloud/);

    await pressButton('Start free trial');
    await advanceTime(1000);

    expect(screen.getByRole('switch', { name: /^Sync with iCloud/ })).toBeChecked();
});

it('turns sync on for a former subscriber who bought Pro from the details', async () => {
    const { services, store } = await openSettingsWithSyncOn();
    await pressSyncSwitch();
    services.billing.setPlan('expired');
    await act(() => store.billing.recheck());
    await pressButton(/^Sync details/);
    await pressButton('Get Pro to sync');

    await pressButton('Subscribe yearly');
    await advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

it('is off until a Pro user turns it on', async () => {
    await openSettings();

    expect(screen.getByRole('switch', { name: /^Sync with iCloud/ })).not.toBeChecked();
});

it('shows Syncing while the cloud is slow', async () => {
    const services = createProServices();
    jest.spyOn(services.cloudDirectory, 'listFiles').mockReturnValue(new Promise(() => undefined));

    await openSettingsWithSyncOn(services);

    expect(screen.getByText('Syncing…')).toBeOnTheScreen();
});

it('keeps the time of the last sync current', async () => {
    const { services } = await openSettingsWithSyncOn();
    await advanceTime(CHANGE_DELAY_MS);

    services.system.time += 120_000;
    await advanceTime(120_000);

    expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen();
});

it.each([
    [new CloudError('offline'), 'You’re offline'],
    [new CloudError('signedOut'), 'Signed out of iCloud'],
    [new CloudError('storageFull'), 'Your storage is full'],
    [new CloudError('accessLost'), 'Daubly can’t use iCloud'],
    [new Error('An unexpected failure'), 'Sync didn’t finish'],
])('explains "%s" as "%s"', async (error, expectedTitle) => {
    const services = createProServices();
    services.cloudDirectory.error = error;

    await openSettingsWithSyncOn(services);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

it('uploads the waiting card and clears the error on Sync now', async () => {
    const services = createProServices();
    services.cloudDirectory.writeError = new CloudError('storageFull');
    const { cloud } = await openSettingsWithSyncOn(services);
    services.cloudDirectory.writeError = null;

    await pressButton('Sync now, 1 card waiting to upload');

    expect(listCloudNames(cloud, 'card')).toHaveLength(1);
    expect(screen.queryByText('Your storage is full')).toBeNull();
});

it('says that sync is paused when Pro ends', async () => {
    const { services, store } = await openSettingsWithSyncOn();

    services.billing.setPlan('expired');
    await act(() => store.billing.recheck());
    await advanceTime(0);

    expect(screen.getByText('Paused because Pro ended')).toBeOnTheScreen();
});

it('uploads to another account only after the user agrees', async () => {
    const { services } = await openSettingsWithSyncOn();
    const otherCloud = new FakeCloud();
    Object.assign(services.cloudDirectory, { accountId: 'account-2', cloud: otherCloud });
    await pressButton('Sync now');
    expect(otherCloud.files.size).toBe(0);

    await pressButton('Merge my cards and sync');

    expect(listCloudNames(otherCloud, 'card')).toHaveLength(1);
});

it('explains the folder before it opens the picker', async () => {
    const services = createFolderServices();
    const { store } = await openSettingsWithSyncOn(services);
    expect(services.directoryPicker.pickDirectory).not.toHaveBeenCalled();

    await chooseAction('Choose folder');

    expect(getSettings(store).syncEnabled).toBe(true);
});

it('offers the folder to a desktop that is not Pro yet', async () => {
    const services = { ...createFakeServices(), directoryPicker: createFolderServices().directoryPicker };
    services.system.platform = 'desktop';
    await openSettings(services);

    await pressButton('Sync folder, None chosen');

    expect(screen.getByRole('button', { name: 'Sync folder, Goals' })).toBeOnTheScreen();
});

it('removes the cloud data after a confirmation', async () => {
    const { cloud } = await openSettingsWithSyncOn();
    await pressButton(/^Sync details/);
    await pressButton('Remove data from iCloud');
    expect(cloud.files.size).toBeGreaterThan(0);

    await chooseAction('Remove synced data');

    expect(cloud.files.size).toBe(0);
    expect(screen.getByRole('heading', { name: 'Sync is off' })).toBeOnTheScreen();
});

it('does not overwrite a goal that is being typed', async () => {
    const { cloud, store, cardId } = await openSettingsWithSyncOn();
    const otherDevice = await enableSync(createDevice(cloud));
    await pressButton('Back');
    await pressButton(/^January reset,/);
    const square = screen.getByRole('checkbox', { name: 'Row 1, column 1: Goal 1' });
    fireEvent(square, 'accessibilityAction', { nativeEvent: { actionName: 'edit' } });
    await advanceTime(0);
    fireEvent.changeText(screen.getByLabelText('Goal'), 'Half-typed go');

    editSquare(otherDevice, cardId, 0, { text: 'From the desktop' });
    await otherDevice.sync.syncNow();
    await advanceTime(CHANGE_DELAY_MS);

    expect(store.getDocument(cardId).squares[0].text).toBe('From the desktop');
    expect(screen.getByLabelText('Goal')).toHaveDisplayValue('Half-typed go');
});
