import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceBackupServices } from './createDeviceBackupServices';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const { backupFiles } = createDeviceBackupServices();
const getSharedFiles = () => shareAsync.mock.calls.map(([uri]) => new File(uri));

afterEach(() => jest.clearAllMocks());

it('shares a file that holds the text', async () => {
    await backupFiles.exportFile('backup.json', '{}');
    expect(await getSharedFiles()[0].text()).toBe('{}');
});

it('deletes the file of the previous export', async () => {
    await backupFiles.exportFile('first.json', '{}');
    await backupFiles.exportFile('second.json', '{}');
    expect(getSharedFiles().map((file) => file.exists)).toEqual([false, true]);
});

it('reports the size of a picked file without reading it', async () => {
    const text = jest.fn();
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: { size: 42, text } });
    expect(await backupFiles.pickFile()).toMatchObject({ byteCount: 42 });
    expect(text).not.toHaveBeenCalled();
});

it('resolves to null when the picker is cancelled', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: true, result: null });
    expect(await backupFiles.pickFile()).toBeNull();
});
