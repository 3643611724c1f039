import { DEFAULT_THEME } from '../domain/themes';
import type { CardDocument, Settings } from '../domain/types';
import type { KeyValueStore } from './keyValueStore';
import { cardFormat, settingsFormat } from './schemas';
import type { DecodeFailure, VersionedFormat } from './versionedFormat';
import { createWriteQueue } from './writeQueue';

const CARD_KEY_PREFIX = 'card.';
const SETTINGS_KEY = 'settings';
const ARCHIVE_KEY_PREFIX = 'damaged.';

const DEFAULT_SETTINGS: Settings = {
    syncEnabled: false,
    lastSyncAt: null,
    syncError: null,
    widgetCardId: null,
    defaultThemeId: DEFAULT_THEME.id,
};

export interface UnreadableValue {
    kind: 'card' | 'settings';
    key: string;
    reason: DecodeFailure;
}

export interface UserData {
    documents: CardDocument[];
    settings: Settings;
    unreadableValues: UnreadableValue[];
}

export interface UserDataRepository {
    load(): UserData;
    saveDocument(document: CardDocument): Promise<void>;
    saveSettings(settings: Settings): Promise<void>;
    /** Moves every damaged value under an archive key, where `load` no longer reports it. */
    archiveDamagedValues(): Promise<void>;
    /** Retries the writes that failed. */
    flush(): Promise<void>;
    hasPendingWrites(): boolean;
}

export function getCardKey(cardId: string): string {
    return CARD_KEY_PREFIX + cardId;
}

/** A value of a newer version is never overwritten; a damaged one is archived before its key is reused. */
export function createUserDataRepository(store: KeyValueStore): UserDataRepository {
    const unreadableValues = new Map<string, UnreadableValue>();

    async function archiveValue(key: string): Promise<void> {
        await store.write(ARCHIVE_KEY_PREFIX + key, store.read(key) ?? '');
        unreadableValues.delete(key);
    }

    const writeQueue = createWriteQueue({
        async write(key, value) {
            const reason = unreadableValues.get(key)?.reason;
            if (reason === 'newerVersion') return;
            if (reason === 'damaged') await archiveValue(key);
            await store.write(key, value);
        },
        async remove(key) {
            await archiveValue(key);
            await store.remove(key);
        },
    });

    function readValue<Value>(
        kind: UnreadableValue['kind'],
        key: string,
        format: VersionedFormat<Value>,
    ): Value | undefined {
        const text = store.read(key);
        if (text === undefined) return undefined;
        const result = format.decode(text);
        if (result.status === 'ok') return result.value;
        unreadableValues.set(key, { kind, key, reason: result.status });
        return undefined;
    }

    return {
        load() {
            const cardKeys = store.getKeys().filter((key) => key.startsWith(CARD_KEY_PREFIX));
            const documents = cardKeys.flatMap((key) => readValue('card', key, cardFormat) ?? []);
            const settings = readValue('settings', SETTINGS_KEY, settingsFormat) ?? DEFAULT_SETTINGS;
            return { documents, settings, unreadableValues: [...unreadableValues.values()] };
        },
        saveDocument: (document) => writeQueue.write(getCardKey(document.card.id), cardFormat.encode(document)),
        saveSettings: (settings) => writeQueue.write(SETTINGS_KEY, settingsFormat.encode(settings)),
        async archiveDamagedValues() {
            await writeQueue.flush();
            const damagedValues = [...unreadableValues.values()].filter(({ reason }) => reason === 'damaged');
            await Promise.all(damagedValues.map(({ key }) => writeQueue.remove(key)));
        },
        flush: writeQueue.flush,
        hasPendingWrites: writeQueue.hasPendingWrites,
    };
}
