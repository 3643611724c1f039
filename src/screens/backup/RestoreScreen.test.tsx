import { screen } from '@testing-library/react-native';

import { buildDocument } from '../../../test/buildDocument';
import { TEST_TIME } from '../../../test/fakes/FakeSystem';
import { advanceTime, pressButton, renderApp } from '../../../test/renderApp';
import { encodeBackup } from '../../storage/backupFormat';

const documents = [buildDocument({ title: 'Newer', createdAt: 2 }), buildDocument({ title: 'Older', createdAt: 1 })];
const text = encodeBackup({ createdAt: TEST_TIME, documents, photos: [] });

async function chooseFileInSettings(fileText, storedDocuments = []) {
    const app = await renderApp({ documents: storedDocuments });
    app.services.backupFiles.setPickedText(fileText);
    await pressButton('Settings');
    await pressButton(/^Restore from a backup/);
    return app;
}

const getHeading = (name) => screen.getByRole('heading', { name });

it('restores from the empty Cards list', async () => {
    const { services } = await renderApp();
    services.backupFiles.setPickedText(text);
    await pressButton('Already use Daubly?');
    await pressButton(/^Restore from a backup/);
    await pressButton('Restore');
    expect(screen.getByRole('button', { name: /^Newer,/ })).toBeOnTheScreen();
});

it('restores a purchase from the empty Cards list', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.billing, 'restore');
    await pressButton('Already use Daubly?');
    await pressButton(/^Restore Purchase/);
    expect(services.billing.restore).toHaveBeenCalledTimes(1);
});

it('tells a free user which card stays editable', async () => {
    await chooseFileInSettings(text);
    expect(screen.getByText(/you can change only “Newer”/)).toBeOnTheScreen();
});

it('says when a backup adds nothing', async () => {
    await chooseFileInSettings(text, documents);
    expect(getHeading('You’re up to date')).toBeOnTheScreen();
});

it('asks for an update for a file of format version 99 and changes nothing', async () => {
    const { store } = await chooseFileInSettings(text.replace('"version":1', '"version":99'));
    expect(getHeading('Update Daubly to open this backup')).toBeOnTheScreen();
    expect(store.getDocuments()).toEqual([]);
});

it('previews another file after a wrong one', async () => {
    const { services } = await chooseFileInSettings('Run a 10K');
    services.backupFiles.setPickedText(text);
    await pressButton('Choose another file');
    expect(getHeading('2 cards to restore')).toBeOnTheScreen();
});

it('restores on a second try after storage was full', async () => {
    const { services } = await chooseFileInSettings(text);
    services.userStorage.writeError = new Error('Disk full');
    await pressButton('Restore');
    services.userStorage.writeError = null;
    await pressButton('Try again');
    expect(screen.getByText('2 cards restored')).toBeOnTheScreen();
});

it('reports a failed export', async () => {
    const { services } = await renderApp({ documents });
    services.backupFiles.exportError = new Error('Disk full');
    await pressButton('Settings');
    await pressButton(/^Export a backup/);
    expect(screen.getByText(/^Couldn’t export the backup/)).toBeOnTheScreen();
});

it('stays on the Cards list when the sheet is closed while the file is being read', async () => {
    const { services } = await renderApp();
    const readText = () => new Promise<string>((resolve) => setTimeout(() => resolve(text), 1000));
    services.backupFiles.pickedFile = { byteCount: text.length, readText };
    await pressButton('Already use Daubly?');
    await pressButton(/^Restore from a backup/);
    await pressButton('Close');
    await advanceTime(1000);
    expect(screen.getByRole('button', { name: 'Make your first card' })).toBeOnTheScreen();
});
