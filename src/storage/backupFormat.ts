import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';

import { isLive } from '../domain/tombstone';
import type { CardDocument, Timestamp } from '../domain/types';
import { importedDocumentSchema } from './importedDocumentSchema';
import { photoFileNameSchema, timestampSchema } from './schemas';
import { createVersionedFormat, type DecodeFailure } from './versionedFormat';

export const MAX_BACKUP_MEGABYTES = 100;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

const FORMAT_NAME = 'daubly-backup';

/** The UTF-16 byte order mark after decoding as UTF-8. */
const UTF16_MARK = '\uFFFD\uFFFD';

export interface BackupPhoto {
    fileName: string;
    bytes: Uint8Array;
}

export interface Backup {
    createdAt: Timestamp;
    documents: CardDocument[];
    photos: BackupPhoto[];
}

export type BackupDecodeFailure = DecodeFailure | 'emptyFile' | 'wrongFile';
export type BackupDecodeResult = { status: 'ok'; backup: Backup } | { status: BackupDecodeFailure };

// `v.base64()` repeats a group, which exhausts the regular expression stack on a photo of a few megabytes.
const base64Schema = v.pipe(
    v.string(),
    v.check((text) => text.length % 4 === 0 && !/[^A-Za-z\d+/]/.test(text.replace(/={1,2}$/, ''))),
);

const backupSchema = v.object({
    format: v.literal(FORMAT_NAME),
    createdAt: timestampSchema,
    documents: v.pipe(
        v.array(importedDocumentSchema),
        v.everyItem((document) => isLive(document)),
        v.check((documents) => new Set(documents.map(({ card }) => card.id)).size === documents.length),
    ),
    photos: v.array(v.object({ fileName: photoFileNameSchema, base64: base64Schema })),
});

const backupFormat = createVersionedFormat(1, backupSchema);

/** Returns ASCII-only JSON, which survives an editor's change of encoding and whose length is its size in bytes. */
export function encodeBackup({ createdAt, documents, photos }: Backup): string {
    const encodedPhotos = photos.map(({ fileName, bytes }) => ({ fileName, base64: fromByteArray(bytes) }));
    return backupFormat
        .encode({ format: FORMAT_NAME, createdAt, documents, photos: encodedPhotos })
        .replace(/[^ -~]/g, (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`);
}

export function decodeBackup(fileText: string): BackupDecodeResult {
    // ASCII saved as UTF-16 is the same characters with a NUL beside each. `trim` removes a UTF-8 byte order mark.
    const text = fileText.startsWith(UTF16_MARK) ? fileText.slice(2).replaceAll('\0', '').trim() : fileText.trim();
    if (text === '') return { status: 'emptyFile' };
    // Searching the text, not the parsed value, tells a truncated backup from a file of another kind.
    if (!text.includes(`"${FORMAT_NAME}"`)) return { status: 'wrongFile' };

    const result = backupFormat.decode(text);
    if (result.status !== 'ok') return result;
    const { createdAt, documents, photos } = result.value;
    const decodedPhotos = photos.map(({ fileName, base64 }) => ({ fileName, bytes: toByteArray(base64) }));
    return { status: 'ok', backup: { createdAt, documents, photos: decodedPhotos } };
}
