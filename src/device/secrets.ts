import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from '@/ports/storage';

// By default the keychain refuses reads while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecretStore(): SecretStore {
    return {
        getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
        setSecret: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
        removeSecret: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
    };
}
