import { z } from 'zod';
import type { KeyValueStore } from '@/ports/storage';

/** Raise it, with a migration in `readRecord`, when a stored schema stops accepting old data. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

export function writeRecord(store: KeyValueStore, key: string, data: unknown): void {
    store.setString(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}

/** Null if the record is missing or damaged, so that damage costs that record only. */
export function readRecord<Data>(
    store: KeyValueStore,
    key: string,
    schema: z.ZodType<Data>,
): Data | null {
    const text = store.getString(key);
    if (text === undefined) return null;
    try {
        return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
    } catch {
        return null;
    }
}

export function listKeysWithPrefix(store: KeyValueStore, prefix: string): string[] {
    return store
        .listKeys()
        .filter((key) => key.startsWith(prefix))
        .sort();
}

/** The readable records whose keys start with `prefix`, in key order. */
export function readRecords<Data>(
    store: KeyValueStore,
    prefix: string,
    schema: z.ZodType<Data>,
): Data[] {
    return listKeysWithPrefix(store, prefix)
        .map((key) => readRecord(store, key, schema))
        .filter((record) => record !== null);
}

export function removeRecords(store: KeyValueStore, prefix: string): void {
    listKeysWithPrefix(store, prefix).forEach((key) => store.removeKey(key));
}
