import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../../storage/keyValueStore';

export function createMmkvStore(id: string): KeyValueStore {
    // By default MMKV discards the whole file when its checksum fails.
    const storage = createMMKV({ id, recoveryStrategy: 'recover-on-error' });
    return {
        getKeys: () => storage.getAllKeys(),
        read: (key) => storage.getString(key),
        write: async (key, value) => storage.set(key, value),
        remove: async (key) => void storage.remove(key),
    };
}
