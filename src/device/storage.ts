import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStore, StorageProvider } from '@/ports/storage';

function createStore(name: string): KeyValueStore {
    // By default, MMKV discards the whole file after a write that a kill cut short.
    const mmkv = createMMKV({ id: name, recoveryStrategy: 'recover-on-error' });
    return {
        getString: (key) => mmkv.getString(key),
        setString: (key, value) => mmkv.set(key, value),
        removeKey: (key) => void mmkv.remove(key),
        listKeys: () => mmkv.getAllKeys(),
    };
}

export function createStorage(): StorageProvider {
    const storesByName = new Map<string, KeyValueStore>();
    return {
        openStore(name) {
            const store = storesByName.get(name) ?? createStore(name);
            storesByName.set(name, store);
            return store;
        },
    };
}
