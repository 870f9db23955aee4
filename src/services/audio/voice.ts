import { t } from '@/locale';
import { getCueText } from '@/locale/cue-text';
import type { Cue } from '@/workout/cues';
import type { Profile } from '@/workout/profile';
import type { Snapshot } from '@/workout/session';
import type { ServiceContext } from '../context';

const DUCKED_VOLUME = 0.25;
const BASE_TIMEOUT_MS = 3000;
const TIMEOUT_PER_CHARACTER_MS = 100;

/** A waiting cue is replaced by a newer one on the same topic. */
const CUE_TOPICS: Record<Cue, string> = {
    started: 'status',
    paused: 'status',
    autoPaused: 'status',
    resumed: 'status',
    idleReminder: 'status',
    result: 'status',
    signalLost: 'signal',
    signalBack: 'signal',
    locationBlocked: 'signal',
    interval: 'interval',
    halfway: 'halfway',
    behind: 'pace',
    backOnPace: 'pace',
};

/** Speaks cues one at a time over lowered music. */
export class VoiceService {
    private queue: { topic: string; text: string }[] = [];
    private current: { deadlineMs: number } | null = null;
    private isInCall = false;
    private volume = 1;
    private sampleCount = 0;

    constructor(private readonly context: ServiceContext) {
        context.ports.audioSession.onInterruption((interruption) => {
            if (interruption === 'callEnded') this.isInCall = false;
            if (interruption !== 'callStarted') return;
            this.stop();
            this.isInCall = true;
        });
    }

    get isSpeaking(): boolean {
        return this.current !== null;
    }

    announceCue(cue: Cue, snapshot: Snapshot): void {
        if (this.isInCall) return;
        const text = getCueText(cue, snapshot, this.context.stores.profile.getState());
        if (text === '') return;
        const topic = CUE_TOPICS[cue];
        const waiting = cue === 'result' ? [] : this.queue.filter((other) => other.topic !== topic);
        this.queue = [...waiting, { topic, text }];
        if (!this.current) this.speakNext();
    }

    playSample(voice: Profile['voice']): void {
        const { ports, stores, diagnostics } = this.context;
        const sampleIndex = (this.sampleCount += 1);
        diagnostics.runIsolated('speech.sample', async () => {
            ports.speech.stop();
            // Without an open session, iOS's silent switch mutes speech.
            await ports.audioSession.open();
            ports.speech.speak(t('voice.sample'), voice, () => {
                const isSessionInUse =
                    sampleIndex !== this.sampleCount ||
                    stores.liveWorkout.getState().snapshot !== null;
                if (!isSessionInUse)
                    diagnostics.runIsolated('audioSession.close', () => ports.audioSession.close());
            });
        });
    }

    stop(): void {
        this.queue = [];
        this.isInCall = false;
        if (this.current) this.abortCurrent();
    }

    /** The engine's done callback can be lost, so each cue also has a deadline. */
    tick(): void {
        const uptimeMs = this.context.ports.clock.getUptimeMs();
        if (this.current && uptimeMs >= this.current.deadlineMs) this.abortCurrent();
    }

    private abortCurrent(): void {
        const { ports, diagnostics } = this.context;
        this.current = null;
        diagnostics.runIsolated('speech.stop', () => ports.speech.stop());
        this.speakNext();
    }

    private speakNext(): void {
        const { ports, stores, diagnostics } = this.context;
        const text = this.queue.shift()?.text;
        this.current = null;
        this.setMusicVolume(text ? DUCKED_VOLUME : 1);
        if (!text) return;

        const timeoutMs = BASE_TIMEOUT_MS + TIMEOUT_PER_CHARACTER_MS * text.length;
        const utterance = { deadlineMs: ports.clock.getUptimeMs() + timeoutMs };
        this.current = utterance;
        diagnostics.runIsolated('speech.speak', () =>
            ports.speech.speak(text, stores.profile.getState().voice, () => {
                if (this.current === utterance) this.speakNext();
            }),
        );
    }

    private setMusicVolume(volume: number): void {
        if (volume === this.volume) return;
        const { ports, diagnostics } = this.context;
        this.volume = volume;
        diagnostics.runIsolated('player.setVolume', () => ports.player.setVolume(volume));
    }
}
