/** A file that the user has chosen. Its content is not read until `readText` is called. */
export interface PickedFile {
    byteCount: number;
    /** Decodes the whole file as UTF-8. */
    readText(): Promise<string>;
}

/**
 * `saved`: the file is at a location that the user chose.
 * `shared`: the share sheet has closed; it does not report whether the user sent the file.
 */
export type FileExportResult = 'saved' | 'shared' | 'cancelled';

export interface BackupFiles {
    /** Offers `text` as a UTF-8 JSON file through the share sheet or a save dialog. */
    exportFile(fileName: string, text: string): Promise<FileExportResult>;
    /** Resolves to null when the user cancels the picker. */
    pickFile(): Promise<PickedFile | null>;
}

export interface BackupServices {
    backupFiles: BackupFiles;
}
