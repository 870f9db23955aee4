export type ReminderId = 'trackingStopped' | 'idleWorkout';

export interface Reminder {
    id: ReminderId;
    title: string;
    body: string;
    /** 0 delivers it at once. */
    delayS: number;
}

/** Audible notifications that the system delivers even after the app is killed. */
export interface ReminderScheduler {
    /** Replaces a pending reminder with the same id. Calls take effect in order. */
    scheduleReminder(reminder: Reminder): Promise<void>;
    /** Cancels it if pending, and dismisses it if delivered. */
    cancelReminder(id: ReminderId): Promise<void>;
}
