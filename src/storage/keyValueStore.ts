import type { VersionedFormat } from './versionedFormat';

/** Writes report failure by rejecting, never by throwing. */
export interface KeyValueWriter {
    write(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

export interface KeyValueStore extends KeyValueWriter {
    getKeys(): string[];
    read(key: string): string | undefined;
}

/** Returns undefined for a missing or unreadable value. Only for state that the app can rebuild, never for user data. */
export function readValueIfValid<Value>(
    store: Pick<KeyValueStore, 'read'>,
    key: string,
    format: VersionedFormat<Value>,
): Value | undefined {
    const result = format.decode(store.read(key) ?? '');
    return result.status === 'ok' ? result.value : undefined;
}
