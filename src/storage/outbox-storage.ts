import { feedbackRequestSchema, scoreSchema } from '@rubato/contract';
import { z } from 'zod';
import type { KeyValueStore, StorageProvider } from '@/ports/storage';
import { sendStatusSchema } from '@/workout/send-status';
import { readRecord, readRecords, writeRecord } from './record';

/** What is left of a deleted workout, until the server has its deletion and its score. */
const tombstoneSchema = z.object({
    id: z.uuid(),
    userId: z.uuid(),
    cloudStatus: sendStatusSchema,
    leaderboardStatus: sendStatusSchema,
    /** Null if it was sent before the deletion. */
    score: scoreSchema.nullable(),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

const feedbackSchema = feedbackRequestSchema.extend({
    userId: z.uuid().nullable(),
    sent: z.boolean(),
    hasFailed: z.boolean(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

const retrySchema = z.object({
    /** The key of an outbox item. */
    id: z.string(),
    failureCount: z.int().positive(),
    /** Null once the timed retries are used up. */
    dueMs: z.number().nullable(),
});
export type Retry = z.infer<typeof retrySchema>;

export class RecordCollection<Data extends { id: string }> {
    constructor(
        private readonly store: KeyValueStore,
        private readonly prefix: string,
        private readonly schema: z.ZodType<Data>,
    ) {}

    listRecords(): Data[] {
        return readRecords(this.store, this.prefix, this.schema);
    }

    findRecord(id: string): Data | null {
        return readRecord(this.store, this.prefix + id, this.schema);
    }

    putRecord(record: Data): void {
        writeRecord(this.store, this.prefix + record.id, record);
    }

    removeRecord(id: string): void {
        this.store.removeKey(this.prefix + id);
    }
}

export function openOutboxStorage(storage: StorageProvider) {
    const store = storage.openStore('outbox');
    return {
        tombstones: new RecordCollection(store, 'tombstone.', tombstoneSchema),
        feedback: new RecordCollection(store, 'feedback.', feedbackSchema),
        retries: new RecordCollection(store, 'retry.', retrySchema),
    };
}
