import type { KeyValueWriter } from './keyValueStore';

/** `write` and `remove` resolve once that value, or a later one for the same key, is stored. */
export interface WriteQueue extends KeyValueWriter {
    /** Retries every value that is not stored yet. */
    flush(): Promise<void>;
    hasPendingWrites(): boolean;
}

/** Serializes writes per key. The latest value wins, and a value that fails stays queued for `flush`. */
export function createWriteQueue(writer: KeyValueWriter): WriteQueue {
    /** A null value is a removal. */
    const pendingValues = new Map<string, string | null>();
    const activeWrites = new Map<string, Promise<void>>();

    async function writePendingValues(key: string): Promise<void> {
        try {
            for (let value = pendingValues.get(key); value !== undefined; value = pendingValues.get(key)) {
                await (value === null ? writer.remove(key) : writer.write(key, value));
                if (pendingValues.get(key) === value) pendingValues.delete(key);
            }
        } finally {
            activeWrites.delete(key);
        }
    }

    function flushKey(key: string): Promise<void> {
        const activeWrite = activeWrites.get(key) ?? writePendingValues(key);
        activeWrites.set(key, activeWrite);
        return activeWrite;
    }

    function enqueueValue(key: string, value: string | null): Promise<void> {
        pendingValues.set(key, value);
        return flushKey(key);
    }

    return {
        write: enqueueValue,
        remove: (key) => enqueueValue(key, null),
        flush: async () => {
            await Promise.all([...pendingValues.keys()].map(flushKey));
        },
        hasPendingWrites: () => pendingValues.size > 0,
    };
}
