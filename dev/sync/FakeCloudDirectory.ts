import type { Unsubscribe } from '../../src/services/core';
import type { CloudDirectory, CloudFile, UploadStatus } from '../../src/services/sync';
import { CloudError } from '../../src/sync/cloudError';

export const SYNC_MODES = [
    'online',
    'slow',
    'offline',
    'signedOut',
    'storageFull',
    'accessLost',
    'newerVersion',
    'damagedFile',
    'accountChanged',
    'failing',
] as const;
export type SyncMode = (typeof SYNC_MODES)[number];

const LATENCY_MS = 200;
const SLOW_LATENCY_MS = 4000;
const OTHER_DEVICE_FILE_NAME = 'card_11111111-1111-4111-8111-111111111111_22222222-2222-4222-8222-222222222222.json';

/** A cloud directory in the page's memory that fails as `mode` says. */
export class FakeCloudDirectory implements CloudDirectory {
    private readonly mode: SyncMode;
    private readonly files = new Map<string, { bytes: Uint8Array; version: string }>();
    private accountId = 'preview-account';

    constructor(mode: SyncMode) {
        this.mode = mode;
        if (mode === 'newerVersion') this.putFile(OTHER_DEVICE_FILE_NAME, new TextEncoder().encode('{"version":99}'));
        if (mode === 'damagedFile') this.putFile(OTHER_DEVICE_FILE_NAME, new TextEncoder().encode('{"vers'));
    }

    async getAccountId(): Promise<string> {
        if (this.mode === 'signedOut') throw new CloudError('signedOut');
        return this.accountId;
    }

    async listFiles(): Promise<CloudFile[]> {
        await new Promise((resolve) => setTimeout(resolve, this.mode === 'slow' ? SLOW_LATENCY_MS : LATENCY_MS));
        if (this.mode === 'accessLost') throw new CloudError('accessLost');
        if (this.mode === 'failing') throw new Error('listFiles failed because syncMode=failing');
        if (this.mode === 'accountChanged') this.accountId = 'other-preview-account';
        return [...this.files].map(([name, { bytes, version }]) => ({ name, version, size: bytes.length }));
    }

    async readFile(name: string): Promise<Uint8Array | null> {
        return this.files.get(name)?.bytes ?? null;
    }

    async writeFile(name: string, bytes: Uint8Array): Promise<string> {
        return this.putFile(name, bytes);
    }

    async deleteFile(name: string): Promise<void> {
        this.files.delete(name);
    }

    async getUploadStatus(): Promise<UploadStatus> {
        if (this.mode === 'storageFull') throw new CloudError('storageFull');
        return 'uploaded';
    }

    /** No other device writes to this directory. */
    subscribeToChanges(): Unsubscribe {
        return () => undefined;
    }

    private putFile(name: string, bytes: Uint8Array): string {
        const version = `${Date.now()}-${bytes.length}`;
        this.files.set(name, { bytes, version });
        return version;
    }
}
