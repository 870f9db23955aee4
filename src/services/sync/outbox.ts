import { API_ERROR_STATUSES } from '@rubato/contract';
import { getErrorCode } from '@/ports/backend';
import { CoalescedTask } from '@/utils/coalesced-task';
import { Emitter, type Unsubscribe } from '@/utils/emitter';
import type { SendStatus } from '@/workout/send-status';
import type { ServiceContext } from '../context';
import { isTimeDue, RetrySchedule } from './retry-schedule';

/** Timers stop on a locked phone, so the clock is polled instead of waiting out a delay. */
const POLL_INTERVAL_MS = 1000;
/** This many failures in a row mean an outage, during which the other items are not tried. */
const OUTAGE_FAILURE_COUNT = 5;
const OUTAGE_PAUSE_MS = 60_000;

/** A view of a status field in a stored record. The write that changes a record also queues it. */
export interface OutboxItem {
    key: string;
    /** `none` once the record is gone or its account is signed out. */
    getStatus(): SendStatus;
    setStatus(status: SendStatus): void;
    /** Must be safe to repeat. It stores its own result, or rejects. */
    send(): Promise<void>;
}

function isPermanentFailure(error: unknown): boolean {
    const code = getErrorCode(error);
    if (!code || code === 'unreachable' || code === 'rateLimited') return false;
    return API_ERROR_STATUSES[code] < 500;
}

/** Sends pending items one at a time, and retries those that fail. */
export class Outbox {
    readonly passEnds = new Emitter();
    private readonly schedule: RetrySchedule;
    private readonly task = new CoalescedTask(() => this.runPass());
    private stopTimer: Unsubscribe | null = null;

    constructor(
        private readonly context: ServiceContext,
        private readonly listItems: () => OutboxItem[],
    ) {
        this.schedule = new RetrySchedule(context);
    }

    sendDueItems(): Promise<void> {
        return this.task.requestRun();
    }

    /** Also tries the items that are waiting for a retry. */
    sendAllItems(): Promise<void> {
        this.schedule.expediteAll();
        return this.sendDueItems();
    }

    private async runPass(): Promise<void> {
        const { schedule } = this;
        this.stopTimer?.();
        const items = this.listItems()
            .filter((item) => item.getStatus() === 'pending')
            .sort((a, b) => schedule.getFailureCount(a.key) - schedule.getFailureCount(b.key));
        schedule.retainKeys(new Set(items.map(({ key }) => key)));

        const nextPassMs = await this.sendItems(items);
        if (nextPassMs !== null && (await this.isOnline())) this.startTimer(nextPassMs);
        this.passEnds.emit();
    }

    /** Returns when the next pass is due, or null if none is. */
    private async sendItems(items: OutboxItem[]): Promise<number | null> {
        let consecutiveFailureCount = 0;
        for (const item of items) {
            if (!this.schedule.isDue(item.key)) continue;
            // Starting over puts a new workout ahead of a long backlog.
            if (!(await this.isOnline()) || this.task.isRunRequested) break;
            if (item.getStatus() !== 'pending') continue;

            consecutiveFailureCount = (await this.trySend(item)) ? 0 : consecutiveFailureCount + 1;
            if (consecutiveFailureCount === OUTAGE_FAILURE_COUNT) {
                return this.context.ports.clock.getTimeMs() + OUTAGE_PAUSE_MS;
            }
        }
        return this.schedule.getNextDueMs();
    }

    private async trySend(item: OutboxItem): Promise<boolean> {
        try {
            await item.send();
            this.schedule.removeKey(item.key);
            return true;
        } catch (error) {
            this.context.diagnostics.logEvent(
                `outbox.send failed: ${getErrorCode(error) ?? 'local'}`,
            );
            if ((await this.isOnline()) && item.getStatus() === 'pending')
                this.recordFailure(item, error);
            return false;
        }
    }

    private recordFailure(item: OutboxItem, error: unknown): void {
        // The session has ended or been replaced, and either starts another pass.
        if (getErrorCode(error) === 'unauthorized') return;
        if (isPermanentFailure(error) || this.schedule.isLastAttempt(item.key)) {
            this.context.diagnostics.runIsolated('storage.write', () => item.setStatus('failed'));
            this.schedule.removeKey(item.key);
        } else {
            this.schedule.recordFailure(item.key);
        }
    }

    private startTimer(dueMs: number): void {
        const { clock } = this.context.ports;
        this.stopTimer = clock.startInterval(() => {
            if (isTimeDue(dueMs, clock.getTimeMs())) void this.sendDueItems();
        }, POLL_INTERVAL_MS);
    }

    /** An unknown state counts as online, so that a send is at least tried. */
    private isOnline(): Promise<boolean> {
        return this.context.ports.network.isOnline().catch(() => true);
    }
}
