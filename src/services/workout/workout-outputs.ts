import { t } from '@/locale';
import type { ReminderId } from '@/ports/reminders';
import type { Cue } from '@/workout/cues';
import type { Snapshot } from '@/workout/session';
import { MAX_INTERRUPTION_S } from '@/workout/session-state';
import type { MusicService } from '../audio/music';
import type { VoiceService } from '../audio/voice';
import type { ServiceContext } from '../context';
import type { PlaylistService } from '../playlist';
import { LockScreenUpdater } from './lock-screen';

const REMINDER_REFRESH_MS = 15_000;

export interface AudioServices {
    music: MusicService;
    voice: VoiceService;
    playlist: PlaylistService;
}

/** Removes what a workout leaves on the phone, including what a killed process left. */
export function clearSystemDisplays({ ports, diagnostics }: ServiceContext): void {
    diagnostics.runIsolated('lockScreen.hide', () => ports.lockScreen.hide());
    for (const id of ['trackingStopped', 'idleWorkout'] as const) {
        diagnostics.runIsolated('reminders.cancel', () => ports.reminders.cancelReminder(id));
    }
}

/** One workout's music, voice, lock screen and reminders. No failure here stops tracking. */
export class WorkoutOutputs {
    private isOpen = true;
    private nextReminderRefreshMs = -Infinity;
    private readonly lockScreen: LockScreenUpdater;

    constructor(
        private readonly context: ServiceContext,
        private readonly audio: AudioServices,
    ) {
        this.lockScreen = new LockScreenUpdater(context);
        context.diagnostics.runIsolated('music.start', async () => {
            await context.ports.audioSession.open();
            const queue = await audio.playlist.createQueue();
            if (this.isOpen) audio.music.playQueue(queue);
        });
    }

    update(snapshot: Snapshot, cues: Cue[], nowMs: number): void {
        const { diagnostics } = this.context;
        const { music, voice } = this.audio;
        diagnostics.runIsolated('music.update', () => {
            music.setPauseReason('workoutPaused', snapshot.status === 'paused');
            music.setRate(snapshot.rate);
            music.tick();
        });
        diagnostics.runIsolated('voice.update', () => {
            cues.forEach((cue) => voice.announceCue(cue, snapshot));
            voice.tick();
        });
        this.lockScreen.update(snapshot, nowMs);

        if (cues.includes('idleReminder')) this.scheduleReminder('idleWorkout', 0);
        // A watchdog: it fires only if the app is killed and stops rescheduling it.
        if (nowMs >= this.nextReminderRefreshMs) {
            this.nextReminderRefreshMs = nowMs + REMINDER_REFRESH_MS;
            this.scheduleReminder('trackingStopped', MAX_INTERRUPTION_S);
        }
    }

    close(): void {
        const { ports, diagnostics } = this.context;
        this.isOpen = false;
        diagnostics.runIsolated('music.stop', () => this.audio.music.stop());
        this.audio.voice.stop();
        clearSystemDisplays(this.context);
        diagnostics.runIsolated('audioSession.close', () => ports.audioSession.close());
    }

    private scheduleReminder(id: ReminderId, delayS: number): void {
        const { ports, diagnostics } = this.context;
        const text = {
            title: t(`workout.reminders.${id}.title`),
            body: t(`workout.reminders.${id}.body`),
        };
        diagnostics.runIsolated('reminders.schedule', () =>
            ports.reminders.scheduleReminder({ id, delayS, ...text }),
        );
    }
}
