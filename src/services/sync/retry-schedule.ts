import { openOutboxStorage, type RecordCollection, type Retry } from '@/storage/outbox-storage';
import type { ServiceContext } from '../context';

const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * 60_000);
const MAX_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** A due time further away than any delay means that the clock was set back. */
export function isTimeDue(dueMs: number, nowMs: number): boolean {
    return dueMs <= nowMs || dueMs > nowMs + MAX_DELAY_MS;
}

/** When each outbox item may be tried again. Losing an entry costs only an earlier attempt. */
export class RetrySchedule {
    private readonly records: RecordCollection<Retry>;
    private readonly retriesByKey: Map<string, Retry>;
    private expeditedKeys = new Set<string>();

    constructor(private readonly context: ServiceContext) {
        this.records = openOutboxStorage(context.ports.storage).retries;
        this.retriesByKey = new Map(this.records.listRecords().map((retry) => [retry.id, retry]));
    }

    /** Allows each waiting item one attempt now. */
    expediteAll(): void {
        this.expeditedKeys = new Set(this.retriesByKey.keys());
    }

    isDue(key: string): boolean {
        const retry = this.retriesByKey.get(key);
        if (!retry || this.expeditedKeys.has(key)) return true;
        return retry.dueMs !== null && isTimeDue(retry.dueMs, this.context.ports.clock.getTimeMs());
    }

    getFailureCount(key: string): number {
        return this.retriesByKey.get(key)?.failureCount ?? 0;
    }

    /** Null if no item waits for a time. */
    getNextDueMs(): number | null {
        const dueTimesMs = [...this.retriesByKey.values()].flatMap(({ dueMs }) => dueMs ?? []);
        return dueTimesMs.length > 0 ? Math.min(...dueTimesMs) : null;
    }

    isLastAttempt(key: string): boolean {
        return this.retriesByKey.get(key)?.dueMs === null;
    }

    /** An attempt before its due time uses up no retry, so a flapping connection fails nothing. */
    recordFailure(key: string): void {
        this.expeditedKeys.delete(key);
        if (!this.isDue(key)) return;
        const previousFailureCount = this.getFailureCount(key);
        const delayMs = RETRY_DELAYS_MS[previousFailureCount];
        const dueMs = delayMs ? this.context.ports.clock.getTimeMs() + delayMs : null;
        const retry = { id: key, failureCount: previousFailureCount + 1, dueMs };
        this.retriesByKey.set(key, retry);
        this.context.diagnostics.runIsolated('storage.write', () => this.records.putRecord(retry));
    }

    removeKey(key: string): void {
        if (!this.retriesByKey.delete(key)) return;
        this.context.diagnostics.runIsolated('storage.write', () => this.records.removeRecord(key));
    }

    retainKeys(keys: Set<string>): void {
        for (const key of this.retriesByKey.keys()) {
            if (!keys.has(key)) this.removeKey(key);
        }
    }
}
