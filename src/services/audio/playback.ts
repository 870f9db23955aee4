import type { MusicPlayer } from '@/ports/audio';
import type { MusicTrack } from '@/ports/music-library';

/** Brings the player to a desired state with as few calls as possible: each can cause a glitch. */
export class Playback {
    private isLoaded = false;
    private desired = { isPlaying: false, rate: 1 };
    private actual = { isPlaying: false, rate: 1 };

    constructor(private readonly player: MusicPlayer) {}

    loadTrack(track: MusicTrack, isLooping: boolean): void {
        this.isLoaded = false;
        this.actual = { isPlaying: false, rate: 1 };
        this.player.loadTrack(track, { isLooping });
    }

    markLoaded(): void {
        this.isLoaded = true;
        this.applyState({});
    }

    applyState(change: Partial<typeof this.desired>): void {
        this.desired = { ...this.desired, ...change };
        const { rate } = this.desired;
        const shouldPlay = this.isLoaded && this.desired.isPlaying;
        // Setting the rate can start a paused player, perhaps on the speaker.
        if (shouldPlay && rate !== this.actual.rate) {
            this.actual.rate = rate;
            this.player.setRate(rate);
        }
        if (shouldPlay === this.actual.isPlaying) return;
        this.actual.isPlaying = shouldPlay;
        if (shouldPlay) this.player.play();
        else this.player.pause();
    }

    /** Records that something other than this class started the player. */
    markPlaying(): void {
        this.actual.isPlaying = true;
    }
}
