import type { CardDocument } from '../domain/types';
import type { CloudDirectory, CloudFile } from '../services/sync';
import { cardFileFormat, readJsonFile, writeJsonFile } from './fileFormats';
import { formatCardFileName, parseCardFileName } from './fileNames';
import { getRevision } from './revision';
import type { CursorEntry, SyncCursor } from './syncCursor';
import { type ErrorLogger, getErrorCode, type SyncErrorCode, tryFileOperation } from './syncError';
import type { PullResult, SyncStore } from './syncStore';

/** Bounds the work between two frames, and the progress that an interrupted first sync loses. */
const PAGE_SIZE = 50;

/** Stores each card in one file per device. A device writes only its own files, so the cloud sees no conflict. */
export class FileSyncStore implements SyncStore {
    private readonly directory: CloudDirectory;
    private readonly deviceId: string;
    private readonly logError: ErrorLogger;
    private entries = new Map<string, CursorEntry>();
    /** The listing that further pages continue from. A new listing per page could keep reporting changes forever. */
    private unfinishedListing: CloudFile[] | null = null;
    private errorCode: SyncErrorCode | null = null;

    constructor(directory: CloudDirectory, deviceId: string, logError: ErrorLogger) {
        this.directory = directory;
        this.deviceId = deviceId;
        this.logError = logError;
    }

    pull(since: SyncCursor): Promise<PullResult> {
        this.errorCode = null;
        return this.recordFailure(this.readChangedFiles(since));
    }

    push(records: readonly CardDocument[]): Promise<SyncCursor> {
        return this.recordFailure(this.writeFiles(records));
    }

    lastError(): SyncErrorCode | null {
        return this.errorCode;
    }

    private async readChangedFiles(since: SyncCursor): Promise<PullResult> {
        const entries = new Map<string, CursorEntry>();
        const records: CardDocument[] = [];
        let hasMore = false;
        const files = this.unfinishedListing ?? (await this.directory.listFiles());
        for (const file of files) {
            const cardId = parseCardFileName(file.name);
            if (cardId === undefined) continue;
            const knownEntry = since.get(file.name);
            if (knownEntry?.fileVersion === file.version && knownEntry.status !== 'failed') {
                entries.set(file.name, knownEntry);
            } else if (records.length < PAGE_SIZE) {
                const { entry, record } = await this.readCardFile(file, cardId);
                entries.set(file.name, entry);
                if (record) records.push(record);
            } else {
                hasMore = true;
            }
        }

        const statuses = new Set([...entries.values()].map(({ status }) => status));
        if (statuses.has('failed')) this.errorCode = 'fileFailed';
        if (statuses.has('newerVersion')) this.errorCode = 'newerVersion';
        this.entries = entries;
        this.unfinishedListing = hasMore ? files : null;
        return { records, cursor: new Map(entries), hasMore };
    }

    private async readCardFile(
        file: CloudFile,
        cardId: string,
    ): Promise<{ entry: CursorEntry; record?: CardDocument }> {
        const entry: CursorEntry = { cardId, fileVersion: file.version, status: 'failed', revision: '' };
        const result = await tryFileOperation(
            file.name,
            () => readJsonFile(this.directory, file, cardFileFormat),
            this.logError,
        );
        if (result === undefined) return { entry };
        if (result.status === 'newerVersion') return { entry: { ...entry, status: 'newerVersion' } };
        if (result.status !== 'ok' || result.value.card.id !== cardId) {
            const isOwnFile = file.name === formatCardFileName(cardId, this.deviceId);
            return { entry: { ...entry, status: isOwnFile ? 'needsRewrite' : 'damaged' } };
        }
        return { entry: { ...entry, status: 'ok', revision: getRevision(result.value) }, record: result.value };
    }

    private async writeFiles(records: readonly CardDocument[]): Promise<SyncCursor> {
        for (const record of records) {
            const cardId = record.card.id;
            const name = formatCardFileName(cardId, this.deviceId);
            // A file that this device could not read may hold edits that it has not merged.
            const status = this.entries.get(name)?.status;
            if (status === 'failed' || status === 'newerVersion') continue;

            const fileVersion = await tryFileOperation(
                name,
                () => writeJsonFile(this.directory, name, cardFileFormat, record),
                this.logError,
            );
            if (fileVersion === undefined) this.errorCode = 'fileFailed';
            else this.entries.set(name, { cardId, fileVersion, status: 'ok', revision: getRevision(record) });
        }
        return new Map(this.entries);
    }

    private async recordFailure<Result>(operation: Promise<Result>): Promise<Result> {
        try {
            return await operation;
        } catch (error) {
            this.errorCode = getErrorCode(error);
            throw error;
        }
    }
}
