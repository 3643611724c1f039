import * as v from 'valibot';

import type { CoreServices } from '../services/core';
import { readValueIfValid } from '../storage/keyValueStore';
import { idSchema } from '../storage/schemas';
import { createVersionedFormat } from '../storage/versionedFormat';
import { type CursorEntry, EMPTY_CURSOR, type SyncCursor } from './syncCursor';

const SYNC_DEVICE_ID_KEY = 'sync.deviceId';
const BINDING_KEY = 'sync.binding';
const ENTITLEMENT_KEY = 'sync.entitlement';
const ENTRY_KEY_PREFIX = 'sync.file.';

/** The account that the user agreed to sync with, and the device that the cursor belongs to. */
interface Binding {
    /** Null from the user's consent until the account is first seen. */
    accountId: string | null;
    deviceId: string | null;
}

/** The entitlement file as this device last wrote it. */
export interface PublishedEntitlement {
    text: string;
    fileVersion: string;
}

export const bindingFormat = createVersionedFormat<Binding>(
    1,
    v.object({ accountId: v.nullable(v.string()), deviceId: v.nullable(idSchema) }),
);

/** Entries with another status do not decode, so their files are read again after a relaunch or an app update. */
export const cursorEntryFormat = createVersionedFormat<CursorEntry>(
    1,
    v.object({
        cardId: v.string(),
        fileVersion: v.string(),
        status: v.picklist(['ok', 'damaged']),
        revision: v.string(),
    }),
);

export const publishedEntitlementFormat = createVersionedFormat<PublishedEntitlement>(
    1,
    v.object({ text: v.string(), fileVersion: v.string() }),
);

/** Losing any of these values costs a download or a question to the user, never data. */
export interface SyncStateRepository {
    /** Creates the id on first use. Rejects while `secureStorage` cannot be read. */
    getDeviceId(): Promise<string>;
    /** Records the user's consent to sync with the account that the next sync finds. */
    acceptNextAccount(): Promise<void>;
    /** Resolves to false when the user has not agreed to `accountId`. Resets the cursor for a new account or device. */
    bindAccount(accountId: string, deviceId: string): Promise<boolean>;
    getCursor(): SyncCursor;
    /** Writes only the entries that differ, each under its own key. */
    saveCursor(cursor: SyncCursor): Promise<void>;
    getPublishedEntitlement(): PublishedEntitlement | undefined;
    savePublishedEntitlement(published: PublishedEntitlement): Promise<void>;
}

export function createSyncStateRepository({
    installationStorage,
    secureStorage,
    system,
}: Omit<CoreServices, 'userStorage'>): SyncStateRepository {
    let cachedDeviceId: string | undefined;
    let cachedCursor: Map<string, CursorEntry> | undefined;

    async function loadDeviceId(): Promise<string> {
        const storedId = secureStorage.read(SYNC_DEVICE_ID_KEY);
        if (v.is(idSchema, storedId)) return storedId;
        const deviceId = system.createId();
        await secureStorage.write(SYNC_DEVICE_ID_KEY, deviceId);
        return deviceId;
    }

    function loadCursor(): Map<string, CursorEntry> {
        const cursor = new Map<string, CursorEntry>();
        for (const key of installationStorage.getKeys()) {
            const entry =
                key.startsWith(ENTRY_KEY_PREFIX) && readValueIfValid(installationStorage, key, cursorEntryFormat);
            if (entry) cursor.set(key.slice(ENTRY_KEY_PREFIX.length), entry);
        }
        return cursor;
    }

    const getStoredCursor = (): Map<string, CursorEntry> => (cachedCursor ??= loadCursor());

    async function saveCursor(cursor: SyncCursor): Promise<void> {
        const storedCursor = getStoredCursor();
        for (const name of [...storedCursor.keys()].filter((storedName) => !cursor.has(storedName))) {
            await installationStorage.remove(ENTRY_KEY_PREFIX + name);
            storedCursor.delete(name);
        }
        for (const [name, entry] of cursor) {
            if (storedCursor.get(name) === entry) continue;
            await installationStorage.write(ENTRY_KEY_PREFIX + name, cursorEntryFormat.encode(entry));
            storedCursor.set(name, entry);
        }
    }

    const saveBinding = (binding: Binding): Promise<void> =>
        installationStorage.write(BINDING_KEY, bindingFormat.encode(binding));

    return {
        getDeviceId: async () => (cachedDeviceId ??= await loadDeviceId()),
        acceptNextAccount: () => saveBinding({ accountId: null, deviceId: null }),
        async bindAccount(accountId, deviceId) {
            const binding = readValueIfValid(installationStorage, BINDING_KEY, bindingFormat);
            if (!binding || (binding.accountId ?? accountId) !== accountId) return false;
            if (binding.deviceId === deviceId) return true;
            await saveCursor(EMPTY_CURSOR);
            await saveBinding({ accountId, deviceId });
            return true;
        },
        getCursor: () => new Map(getStoredCursor()),
        saveCursor,
        getPublishedEntitlement: () =>
            readValueIfValid(installationStorage, ENTITLEMENT_KEY, publishedEntitlementFormat),
        savePublishedEntitlement: (published) =>
            installationStorage.write(ENTITLEMENT_KEY, publishedEntitlementFormat.encode(published)),
    };
}
