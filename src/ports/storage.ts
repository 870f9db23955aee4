export interface KeyValueStore {
    getString(key: string): string | undefined;
    /** Throws when the write fails, for example on a full disk. */
    setString(key: string, value: string): void;
    removeKey(key: string): void;
    listKeys(): string[];
}

export interface StorageProvider {
    /** A store is mapped into memory whole, so open it only when needed. Repeat calls are cheap. */
    openStore(name: string): KeyValueStore;
}

export interface SecretStore {
    getSecret(key: string): Promise<string | null>;
    setSecret(key: string, value: string): Promise<void>;
    removeSecret(key: string): Promise<void>;
}
