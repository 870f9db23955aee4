import { t } from '@/locale';
import type { AudioInterruption, PlayerEvent } from '@/ports/audio';
import type { MusicTrack } from '@/ports/music-library';
import type { MusicPauseReason } from '@/stores';
import type { ServiceContext } from '../context';
import { Playback } from './playback';

const LOAD_TIMEOUT_MS = 10_000;
/** A beat is only a few bars, so among other tracks it repeats for as long as a song. */
const BEAT_DURATION_MS = 180_000;

/** Plays a queue in a loop at a given rate, dropping the tracks that cannot be played. */
export class MusicService {
    /** The current track is first. */
    private queue: MusicTrack[] = [];
    private skippedTracks: MusicTrack[] = [];
    private loadDeadlineMs = Infinity;
    private beatDeadlineMs = Infinity;
    private readonly playback: Playback;

    constructor(private readonly context: ServiceContext) {
        const { ports, diagnostics } = context;
        this.playback = new Playback(ports.player);
        ports.player.onEvent((event) =>
            diagnostics.runIsolated('music.event', () => this.handlePlayerEvent(event)),
        );
        ports.audioSession.onInterruption((interruption) =>
            diagnostics.runIsolated('music.interruption', () =>
                this.handleInterruption(interruption),
            ),
        );
    }

    playQueue(tracks: MusicTrack[]): void {
        this.queue = [...tracks];
        this.loadCurrentTrack();
    }

    stop(): void {
        this.queue = [];
        this.skippedTracks = [];
        this.loadDeadlineMs = Infinity;
        this.context.stores.music.setState({ track: null, pauseReasons: [] });
        this.playback.applyState({ isPlaying: false, rate: 1 });
    }

    skipTrack(): void {
        const current = this.queue.shift();
        if (!current) return;
        this.queue.push(current);
        this.loadCurrentTrack();
    }

    setRate(rate: number): void {
        this.playback.applyState({ rate });
    }

    /** A press of Play: the only way to move music onto the speaker. */
    resumePlayback(): void {
        this.setPauseReason('headphones', false);
        this.setPauseReason('mediaControls', false);
    }

    setPauseReason(reason: MusicPauseReason, isActive: boolean): void {
        const store = this.context.stores.music;
        const { pauseReasons } = store.getState();
        if (pauseReasons.includes(reason) === isActive) return;
        store.setState({
            pauseReasons: isActive
                ? [...pauseReasons, reason]
                : pauseReasons.filter((other) => other !== reason),
        });
        this.updatePlayback();
    }

    /** Enforces the deadlines without a timer, since timers stop on a locked phone. */
    tick(): void {
        const uptimeMs = this.context.ports.clock.getUptimeMs();
        if (uptimeMs >= this.loadDeadlineMs) this.dropCurrentTrack();
        else if (uptimeMs >= this.beatDeadlineMs && this.queue.length > 1) this.skipTrack();
    }

    private updatePlayback(): void {
        const { track, pauseReasons } = this.context.stores.music.getState();
        this.playback.applyState({ isPlaying: track !== null && pauseReasons.length === 0 });
    }

    private loadCurrentTrack(): void {
        while (this.queue[0]?.isProtected) this.skippedTracks.push(this.queue.shift()!);
        const track = this.queue[0] ?? null;
        this.context.stores.music.setState({ track });
        const uptimeMs = this.context.ports.clock.getUptimeMs();
        const isBeat = track?.source === 'beat';
        this.loadDeadlineMs = track ? uptimeMs + LOAD_TIMEOUT_MS : Infinity;
        this.beatDeadlineMs = isBeat ? uptimeMs + BEAT_DURATION_MS : Infinity;
        if (track) this.playback.loadTrack(track, isBeat || this.queue.length === 1);
        else this.reportSkippedTracks();
        this.updatePlayback();
    }

    private dropCurrentTrack(): void {
        this.skippedTracks.push(...this.queue.splice(0, 1));
        this.loadCurrentTrack();
    }

    private reportSkippedTracks(): void {
        const [first] = this.skippedTracks;
        if (!first) return;
        const count = this.skippedTracks.length;
        const key = this.skippedTracks.every((track) => track.isProtected)
            ? 'music.skippedProtected'
            : 'music.skippedUnplayable';
        this.skippedTracks = [];
        this.context.stores.toast.setState({ message: t(key, { count, title: first.title }) });
    }

    private handlePlayerEvent(event: PlayerEvent): void {
        if (this.queue.length === 0 && event !== 'resumedExternally') return;
        switch (event) {
            case 'loaded':
                this.loadDeadlineMs = Infinity;
                this.reportSkippedTracks();
                return this.playback.markLoaded();
            case 'ended':
                return this.skipTrack();
            case 'failed':
                return this.dropCurrentTrack();
            case 'pausedExternally':
                return this.setPauseReason('mediaControls', true);
            case 'resumedExternally':
                // The system can resume the player by itself; any remaining reason pauses it again.
                this.playback.markPlaying();
                this.setPauseReason('mediaControls', false);
                return this.updatePlayback();
        }
    }

    private handleInterruption(interruption: AudioInterruption): void {
        const isStart = interruption === 'callStarted' || interruption === 'headphonesDisconnected';
        this.setPauseReason(interruption.startsWith('call') ? 'call' : 'headphones', isStart);
    }
}
