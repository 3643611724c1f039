import type { KeyValueStore } from '../../src/storage/keyValueStore';

export class FakeKeyValueStore implements KeyValueStore {
    values = new Map<string, string>();
    writtenKeys: string[] = [];
    /** While set, every write and removal rejects with this error. */
    writeError: Error | null = null;

    getKeys = () => [...this.values.keys()];
    read = (key) => this.values.get(key);

    write = async (key, value) => {
        if (this.writeError) throw this.writeError;
        this.values.set(key, value);
        this.writtenKeys.push(key);
    };

    remove = async (key) => {
        if (this.writeError) throw this.writeError;
        this.values.delete(key);
    };
}
