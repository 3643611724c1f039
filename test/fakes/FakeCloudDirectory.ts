import type { CloudDirectory, UploadStatus } from '../../src/services/sync';

let versionCount = 0;

/** The files of one cloud account. Give one instance to several `FakeCloudDirectory` objects to connect devices. */
export class FakeCloud {
    files = new Map<string, { bytes: Uint8Array; version: string }>();
    listeners = new Set<() => void>();

    putFile(name: string, content: Uint8Array | string) {
        const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
        const version = String((versionCount += 1));
        this.files.set(name, { bytes, version });
        this.emitChange();
        return version;
    }

    emitChange() {
        this.listeners.forEach((listener) => listener());
    }
}

export class FakeCloudDirectory implements CloudDirectory {
    accountId = 'account-1';
    /** While set, every method rejects with this error. */
    error: Error | null = null;
    /** While set, `writeFile` rejects with this error. */
    writeError: Error | null = null;
    uploadStatus: UploadStatus = 'uploaded';
    readNames: string[] = [];
    writtenNames: string[] = [];
    cloud: FakeCloud;

    constructor(cloud = new FakeCloud()) {
        this.cloud = cloud;
    }

    async getAccountId() {
        this.throwIfFailing();
        return this.accountId;
    }

    async listFiles() {
        this.throwIfFailing();
        return [...this.cloud.files].map(([name, { bytes, version }]) => ({ name, version, size: bytes.length }));
    }

    async readFile(name) {
        this.throwIfFailing();
        this.readNames.push(name);
        return this.cloud.files.get(name)?.bytes ?? null;
    }

    async writeFile(name, bytes) {
        this.throwIfFailing();
        if (this.writeError) throw this.writeError;
        this.writtenNames.push(name);
        return this.cloud.putFile(name, bytes);
    }

    async deleteFile(name) {
        this.throwIfFailing();
        this.cloud.files.delete(name);
    }

    async getUploadStatus() {
        this.throwIfFailing();
        return this.uploadStatus;
    }

    subscribeToChanges(listener) {
        const { listeners } = this.cloud;
        listeners.add(listener);
        return () => void listeners.delete(listener);
    }

    private throwIfFailing() {
        if (this.error) throw this.error;
    }
}
