import { toCalendarDate } from '../../domain/period';
import type { FileExportResult } from '../../services/backup';
import { type BackupPhoto, encodeBackup, MAX_BACKUP_BYTES } from '../../storage/backupFormat';
import type { ControllerContext } from '../controllerContext';

export type ExportFailure = 'noCards' | 'tooLarge' | 'failed';
export type ExportResult = FileExportResult | ExportFailure;

const BASE64_EXPANSION = 4 / 3;

/** Never writes a file that a restore would refuse for its size. Rejects when a photo or the file cannot be accessed. */
export async function exportBackupFile({ services, store }: ControllerContext): Promise<ExportResult> {
    const documents = store.state.getState().cards.flatMap((card) => store.getDocument(card.id) ?? []);
    if (documents.length === 0) return 'noCards';

    const photos: BackupPhoto[] = [];
    let photoByteCount = 0;
    for (const fileName of new Set(documents.flatMap(({ card }) => card.photoUri ?? []))) {
        const bytes = await services.backgroundPhotos.readPhoto(fileName);
        // A photo that sync has not delivered yet must not block the backup of the cards.
        if (bytes === null) continue;
        photoByteCount += bytes.length;
        if (photoByteCount * BASE64_EXPANSION > MAX_BACKUP_BYTES) return 'tooLarge';
        photos.push({ fileName, bytes });
    }

    const createdAt = services.system.getTime();
    const text = encodeBackup({ createdAt, documents, photos });
    if (text.length > MAX_BACKUP_BYTES) return 'tooLarge';
    return services.backupFiles.exportFile(`daubly-backup-${toCalendarDate(createdAt)}.json`, text);
}
