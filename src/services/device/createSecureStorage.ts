import * as SecureStore from 'expo-secure-store';

import type { CoreServices } from '../core';

export function createSecureStorage(): CoreServices['secureStorage'] {
    // Background work runs while the phone is locked.
    const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    return {
        read: (key) => SecureStore.getItem(key, options) ?? undefined,
        write: (key, value) => SecureStore.setItemAsync(key, value, options),
        remove: (key) => SecureStore.deleteItemAsync(key, options),
    };
}
