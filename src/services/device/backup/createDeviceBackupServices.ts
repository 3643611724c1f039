import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupServices, FileExportResult, PickedFile } from '../../backup';

const EXPORT_DIRECTORY_NAME = 'backup-export';

async function exportFile(fileName: string, text: string): Promise<FileExportResult> {
    // An Android share target reads the file after `shareAsync` resolves, so the next export deletes it.
    const outputDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
    if (outputDirectory.exists) outputDirectory.delete();
    outputDirectory.create();

    const file = new File(outputDirectory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    return 'shared';
}

async function pickFile(): Promise<PickedFile | null> {
    // No `mimeTypes` filter: mail and chat apps store JSON attachments under other types.
    const { result: file } = await File.pickFileAsync();
    return file && { byteCount: file.size, readText: () => file.text() };
}

export function createDeviceBackupServices(): BackupServices {
    return { backupFiles: { exportFile, pickFile } };
}
