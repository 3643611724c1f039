import type { BackupFiles, FileExportResult, PickedFile } from '../../src/services/backup';

export class FakeBackupFiles implements BackupFiles {
    exportedFiles: { fileName: string; text: string }[] = [];
    exportResult: FileExportResult = 'shared';
    /** While set, `exportFile` rejects with this error. */
    exportError: Error | null = null;
    /** What `pickFile` resolves to; null is a cancelled picker. */
    pickedFile: PickedFile | null = null;

    exportFile = async (fileName: string, text: string) => {
        if (this.exportError) throw this.exportError;
        if (this.exportResult !== 'cancelled') this.exportedFiles.push({ fileName, text });
        return this.exportResult;
    };

    pickFile = async () => this.pickedFile;

    setPickedText(text: string) {
        this.pickedFile = { byteCount: Buffer.byteLength(text), readText: async () => text };
    }
}
