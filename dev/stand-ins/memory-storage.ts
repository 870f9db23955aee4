import type { KeyValueStore, SecretStore, StorageProvider } from '@/ports/storage';

export class MemoryStorage implements StorageProvider {
    readonly stores = new Map<string, Map<string, string>>();
    /** Called before each change. Throw from it to simulate a full disk or a kill. */
    beforeWrite: (storeName: string, key: string) => void = () => {};

    openStore(name: string): KeyValueStore {
        const entries = this.stores.get(name) ?? new Map<string, string>();
        this.stores.set(name, entries);
        return {
            getString: (key) => entries.get(key),
            listKeys: () => [...entries.keys()],
            setString: (key, value) => {
                this.beforeWrite(name, key);
                entries.set(key, value);
            },
            removeKey: (key) => {
                this.beforeWrite(name, key);
                entries.delete(key);
            },
        };
    }
}

export function createUnencryptedSecretStore(storage: StorageProvider): SecretStore {
    const store = storage.openStore('secrets');
    return {
        getSecret: async (key) => store.getString(key) ?? null,
        setSecret: async (key, value) => store.setString(key, value),
        removeSecret: async (key) => store.removeKey(key),
    };
}
