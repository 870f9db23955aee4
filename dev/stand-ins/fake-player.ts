import type { MusicPlayer, PlayerEvent } from '@/ports/audio';
import type { MusicTrack } from '@/ports/music-library';
import { Emitter } from '@/utils/emitter';

/** A track with this locator fails to load. */
export const UNREADABLE_LOCATOR = 'unreadable';
/** A track with this locator never reports back. */
export const STALLED_LOCATOR = 'stalled';

/** As awkward as the real player: loading resets the rate, and setting the rate starts it. */
export class FakePlayer implements MusicPlayer {
    track: MusicTrack | null = null;
    isPlaying = false;
    rate = 1;
    volume = 1;
    readonly events = new Emitter<PlayerEvent>();
    /** Fires with each rate at which the player starts or continues to play. */
    readonly playedRates = new Emitter<number>();
    readonly onEvent = this.events.subscribe;
    private remainingS = 0;

    loadTrack(track: MusicTrack, options?: { isLooping: boolean }): void {
        this.track = track;
        this.isPlaying = false;
        this.rate = 1;
        this.remainingS = options?.isLooping ? Infinity : (track.durationS ?? 180);
        void Promise.resolve().then(() => {
            if (this.track !== track || track.locator === STALLED_LOCATOR) return;
            this.events.emit(track.locator === UNREADABLE_LOCATOR ? 'failed' : 'loaded');
        });
    }

    play(): void {
        this.isPlaying = true;
        this.playedRates.emit(this.rate);
    }

    pause(): void {
        this.isPlaying = false;
    }

    setRate(rate: number): void {
        this.rate = rate;
        this.play();
    }

    setVolume(volume: number): void {
        this.volume = volume;
    }

    advanceOneSecond(): void {
        if (!this.isPlaying) return;
        this.remainingS -= this.rate;
        this.isPlaying = this.remainingS > 0;
        this.events.emit(this.isPlaying ? 'progress' : 'ended');
    }
}
