import type { Entitlement } from '../domain/entitlement';
import type { CardDocument } from '../domain/types';
import type { CloudDirectory, CloudFile } from '../services/sync';
import { entitlementSchema } from '../storage/entitlementFormat';
import { importedDocumentSchema } from '../storage/importedDocumentSchema';
import { createVersionedFormat, type DecodeResult, type VersionedFormat } from '../storage/versionedFormat';
import { MAX_CARD_FILE_BYTES, MAX_ENTITLEMENT_FILE_BYTES } from './limits';

export interface FileFormat<Value> extends VersionedFormat<Value> {
    maxByteCount: number;
}

export const cardFileFormat: FileFormat<CardDocument> = {
    ...createVersionedFormat(1, importedDocumentSchema),
    maxByteCount: MAX_CARD_FILE_BYTES,
};

export const entitlementFileFormat: FileFormat<Entitlement> = {
    ...createVersionedFormat(1, entitlementSchema),
    maxByteCount: MAX_ENTITLEMENT_FILE_BYTES,
};

/** Rejects when the file is not the one that was listed, because the result would be recorded for the wrong version. */
export async function readJsonFile<Value>(
    directory: CloudDirectory,
    file: CloudFile,
    format: FileFormat<Value>,
): Promise<DecodeResult<Value>> {
    if ((file.size ?? 0) > format.maxByteCount) return { status: 'damaged' };
    const bytes = await directory.readFile(file.name);
    if (bytes === null || bytes.length !== (file.size ?? bytes.length)) {
        throw new Error(`fileName=${file.name} was listed with size=${file.size} and read with size=${bytes?.length}`);
    }
    if (bytes.length > format.maxByteCount) return { status: 'damaged' };
    return format.decode(new TextDecoder().decode(bytes));
}

/** Resolves to the file's new version. */
export function writeJsonFile<Value>(
    directory: CloudDirectory,
    name: string,
    format: FileFormat<Value>,
    value: Value,
): Promise<string> {
    return directory.writeFile(name, new TextEncoder().encode(format.encode(value)));
}
