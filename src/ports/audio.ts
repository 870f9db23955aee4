import type { Subscribe } from '@/utils/emitter';
import type { MusicTrack } from './music-library';

export type AudioInterruption =
    'callStarted' | 'callEnded' | 'headphonesDisconnected' | 'headphonesConnected';

export interface AudioSession {
    /** Enables background playback, mixed with other apps, and starts the heartbeat. */
    open(): Promise<void>;
    /** Safe to call when closed, or before `open` has resolved. */
    close(): Promise<void>;
    /** Fires about once a second while open, even when the phone is locked and no music plays. */
    onHeartbeat: Subscribe;
    /** Fires while open. On opening, it reports a call under way and connected headphones. */
    onInterruption: Subscribe<AudioInterruption>;
}

/** `pausedExternally` and `resumedExternally` come from headset buttons or media controls. */
export type PlayerEvent =
    'loaded' | 'progress' | 'ended' | 'failed' | 'pausedExternally' | 'resumedExternally';

export interface MusicPlayer {
    /** Replaces the track and leaves it paused at rate 1. A bad track may never report back. */
    loadTrack(track: MusicTrack, options?: { isLooping: boolean }): void;
    play(): void;
    pause(): void;
    /** Preserves pitch. Each call can cause a glitch, and may start a paused player. */
    setRate(rate: number): void;
    /** From 0 to 1. It carries over to the next track. */
    setVolume(volume: number): void;
    onEvent: Subscribe<PlayerEvent>;
}

export interface SpeechSynthesizer {
    /** Speaks in an English voice. `onDone` also fires on failure, but can be lost. */
    speak(text: string, voice: 'male' | 'female', onDone: () => void): void;
    stop(): void;
}
