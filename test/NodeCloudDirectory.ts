import { watch } from 'node:fs';
import { readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CloudDirectory, UploadStatus } from '../src/services/sync';
import { CloudError } from '../src/sync/cloudError';

function ignoreMissingFile(error) {
    if (error.code === 'ENOENT') return null;
    throw error;
}

/** A real directory. Several instances with one path stand for devices on one cloud account. */
export class NodeCloudDirectory implements CloudDirectory {
    private directoryPath: string;

    constructor(directoryPath: string) {
        this.directoryPath = directoryPath;
    }

    async getAccountId() {
        return this.directoryPath;
    }

    async listFiles() {
        const entries = await readdir(this.directoryPath, { withFileTypes: true }).catch((cause) => {
            throw new CloudError('accessLost', { cause });
        });
        const names = entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
        const files = await Promise.all(names.map((name) => this.describeFile(name).catch(ignoreMissingFile)));
        return files.filter((file) => file !== null);
    }

    async readFile(name) {
        const buffer = await readFile(this.getPath(name)).catch(ignoreMissingFile);
        return buffer && new Uint8Array(buffer);
    }

    async writeFile(name, bytes) {
        const temporaryPath = this.getPath(`.${name}.tmp`);
        await writeFile(temporaryPath, bytes);
        await rename(temporaryPath, this.getPath(name));
        return (await this.describeFile(name)).version;
    }

    async deleteFile(name) {
        await rm(this.getPath(name), { force: true });
    }

    async getUploadStatus(): Promise<UploadStatus> {
        return 'uploaded';
    }

    subscribeToChanges(listener) {
        const watcher = watch(this.directoryPath, () => listener());
        return () => watcher.close();
    }

    private getPath(name) {
        return path.join(this.directoryPath, name);
    }

    private async describeFile(name) {
        const { mtimeMs, size } = await stat(this.getPath(name));
        return { name, version: `${mtimeMs}-${size}`, size };
    }
}
