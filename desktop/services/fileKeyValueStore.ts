import type { KeyValueStore } from '../../src/storage/keyValueStore';
import { createWriteQueue } from '../../src/storage/writeQueue';
import type { FileDirectory } from './files';

/** Stores one file per key, named by the key, and reads them all at once because `read` is synchronous. */
export async function loadFileKeyValueStore(directory: FileDirectory): Promise<KeyValueStore> {
    const values = new Map<string, string>();

    async function loadValue(fileName: string): Promise<void> {
        const bytes = await directory.readFile(fileName);
        if (bytes) values.set(fileName, new TextDecoder().decode(bytes));
    }

    await Promise.all((await directory.listFiles()).map(loadValue));

    const writeQueue = createWriteQueue({
        write: (key, value) => directory.writeFile(key, new TextEncoder().encode(value)),
        remove: (key) => directory.removeFile(key),
    });

    return {
        getKeys: () => [...values.keys()],
        read: (key) => values.get(key),
        write(key, value) {
            values.set(key, value);
            return writeQueue.write(key, value);
        },
        remove(key) {
            values.delete(key);
            return writeQueue.remove(key);
        },
    };
}
