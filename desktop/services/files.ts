import { invoke } from '@tauri-apps/api/core';
import { exists, mkdir, readDir, readFile, remove } from '@tauri-apps/plugin-fs';

/** The regular files of one directory, without the dot files that the system and interrupted writes leave. */
export interface FileDirectory {
    getPath(fileName: string): string;
    listFiles(): Promise<string[]>;
    /** Resolves to null when the file is missing. */
    readFile(fileName: string): Promise<Uint8Array<ArrayBuffer> | null>;
    /** Atomic and flushed to the disk. */
    writeFile(fileName: string, bytes: Uint8Array): Promise<void>;
    /** Resolves when the file is already missing. */
    removeFile(fileName: string): Promise<void>;
}

export function writeFileAtomically(path: string, bytes: Uint8Array): Promise<void> {
    return invoke('write_file_atomically', bytes, { headers: { path: encodeURIComponent(path) } });
}

export function openDirectory(directoryPath: string): FileDirectory {
    const getPath = (fileName: string): string => `${directoryPath}/${fileName}`;
    return {
        getPath,
        async listFiles() {
            const entries = await readDir(directoryPath);
            return entries.filter(({ isFile, name }) => isFile && !name.startsWith('.')).map(({ name }) => name);
        },
        readFile: async (fileName) => ((await exists(getPath(fileName))) ? readFile(getPath(fileName)) : null),
        writeFile: (fileName, bytes) => writeFileAtomically(getPath(fileName), bytes),
        async removeFile(fileName) {
            if (await exists(getPath(fileName))) await remove(getPath(fileName));
        },
    };
}

export async function createDirectory(directoryPath: string): Promise<FileDirectory> {
    await mkdir(directoryPath, { recursive: true });
    return openDirectory(directoryPath);
}
