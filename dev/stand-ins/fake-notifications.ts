import type { Clock } from '@/ports/clock';
import type { LockScreen, LockScreenCommand, LockScreenContent } from '@/ports/lock-screen';
import type { Reminder, ReminderId, ReminderScheduler } from '@/ports/reminders';
import { Emitter } from '@/utils/emitter';

export class FakeLockScreen implements LockScreen {
    content: LockScreenContent | null = null;
    readonly updates = new Emitter<LockScreenContent>();
    readonly commands = new Emitter<LockScreenCommand>();
    readonly onCommand = this.commands.subscribe;

    async show(content: LockScreenContent): Promise<void> {
        this.content = content;
        this.updates.emit(content);
    }

    async hide(): Promise<void> {
        this.content = null;
    }
}

export class FakeReminders implements ReminderScheduler {
    private readonly scheduled = new Map<ReminderId, Reminder & { dueMs: number }>();

    constructor(private readonly clock: Clock) {}

    async scheduleReminder(reminder: Reminder): Promise<void> {
        this.scheduled.set(reminder.id, {
            ...reminder,
            dueMs: this.clock.getTimeMs() + reminder.delayS * 1000,
        });
    }

    async cancelReminder(id: ReminderId): Promise<void> {
        this.scheduled.delete(id);
    }

    listDelivered(): Reminder[] {
        return [...this.scheduled.values()].filter(({ dueMs }) => dueMs <= this.clock.getTimeMs());
    }
}
