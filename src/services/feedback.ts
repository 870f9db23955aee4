import {
    feedbackRequestSchema,
    feedbackTextSchema,
    MAX_FEEDBACK_LOG_LENGTH,
} from '@rubato/contract';
import { openOutboxStorage, type Feedback, type RecordCollection } from '@/storage/outbox-storage';
import { Emitter } from '@/utils/emitter';
import type { SendStatus } from '@/workout/send-status';
import type { SessionService } from './account/session';
import { tryWrite, type ServiceContext } from './context';
import type { OutboxItem } from './sync/outbox';

function getFeedbackStatus(feedback: Feedback | null): SendStatus {
    if (!feedback) return 'none';
    if (feedback.sent) return 'sent';
    return feedback.hasFailed ? 'failed' : 'pending';
}

/** Messages to the operator. They go through the outbox, and need no account. */
export class FeedbackService {
    readonly outboxChanges = new Emitter();
    private readonly records: RecordCollection<Feedback>;

    constructor(
        private readonly context: ServiceContext,
        private readonly session: SessionService,
    ) {
        this.records = openOutboxStorage(context.ports.storage).feedback;
        this.publishMessages();
    }

    /** False if it could not be stored. */
    queueFeedback(text: string, { hasLog }: { hasLog: boolean }): boolean {
        const { ids, clock } = this.context.ports;
        return this.queueRecord({
            id: ids.createUuid(),
            text: feedbackTextSchema.parse(text),
            createdAt: new Date(clock.getTimeMs()).toISOString(),
            log: hasLog ? this.createLog() : undefined,
            userId: this.session.getAccountId(),
            sent: false,
            hasFailed: false,
        });
    }

    resendFeedback(id: string): void {
        const feedback = this.records.findRecord(id);
        if (feedback) this.queueRecord({ ...feedback, hasFailed: false });
    }

    listItems(): OutboxItem[] {
        return this.records.listRecords().map((feedback) => ({
            key: `feedback.${feedback.id}`,
            getStatus: () => getFeedbackStatus(this.records.findRecord(feedback.id)),
            setStatus: (status) => this.putRecord({ ...feedback, hasFailed: status === 'failed' }),
            send: () => this.sendRecord(feedback),
        }));
    }

    /** It is sent anonymously unless its author is still signed in. */
    private async sendRecord(feedback: Feedback): Promise<void> {
        const { session } = this;
        const request = feedbackRequestSchema.parse(feedback);
        if (feedback.userId && feedback.userId === session.getAccountId()) {
            await session.callBackend((backend) => backend.sendFeedback(request));
        } else {
            await session.requireBackend().sendFeedback(request);
        }
        this.putRecord({ ...feedback, sent: true, log: undefined });
    }

    private createLog(): string {
        const { platform, osVersion, appVersion } = this.context.ports.deviceInfo;
        const header = `Rubato ${appVersion}, ${platform} ${osVersion}\n`;
        return (
            header +
            this.context.diagnostics.getLog().slice(header.length - MAX_FEEDBACK_LOG_LENGTH)
        );
    }

    private queueRecord(feedback: Feedback): boolean {
        const isStored = tryWrite(this.context, () => this.putRecord(feedback));
        this.outboxChanges.emit();
        return isStored;
    }

    private putRecord(feedback: Feedback): void {
        this.records.putRecord(feedback);
        this.publishMessages();
    }

    private publishMessages(): void {
        const messages = this.records
            .listRecords()
            .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1))
            .map((feedback) => ({
                id: feedback.id,
                text: feedback.text,
                status: getFeedbackStatus(feedback),
            }));
        this.context.stores.feedback.setState({ messages });
    }
}
