import type { BackupFiles, FileExportResult, PickedFile } from '../../src/services/backup';

/** Stands in for the share sheet with a download and for the file picker with a file input. */
export class FakeBrowserBackupFiles implements BackupFiles {
    async exportFile(fileName: string, text: string): Promise<FileExportResult> {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
        link.download = fileName;
        link.click();
        URL.revokeObjectURL(link.href);
        return 'saved';
    }

    pickFile(): Promise<PickedFile | null> {
        return new Promise((resolve) => {
            const input = document.createElement('input');
            input.type = 'file';
            input.oncancel = () => resolve(null);
            input.onchange = () => {
                const file = input.files?.[0];
                resolve(file ? { byteCount: file.size, readText: () => file.text() } : null);
            };
            input.click();
        });
    }
}
