/** Writes report failure by rejecting, never by throwing. */
export interface KeyValueWriter {
    write(key: string, value: string): Promise<void>;
    remove(key: string): Promise<void>;
}

export interface KeyValueStore extends KeyValueWriter {
    getKeys(): string[];
    read(key: string): string | undefined;
}
