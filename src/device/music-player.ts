import { createAudioPlayer, type AudioSource, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import { t } from '@/locale';
import type { MusicPlayer, PlayerEvent } from '@/ports/audio';
import type { MusicTrack } from '@/ports/music-library';
import { Emitter } from '@/utils/emitter';

const PLAY_RETRY_MS = 1000;

export interface MediaControls {
    /** Starts or stops Android's media service. Starting it throws in the background. */
    setMediaControlsActive(isActive: boolean): void;
}

export function createMusicPlayer(
    resolveSource: (track: MusicTrack) => AudioSource,
): MusicPlayer & MediaControls {
    const player = createAudioPlayer(null, {
        updateInterval: 1000,
        // Otherwise each pause and track end deactivates the iOS session, which cuts off a cue.
        keepAudioSessionActive: true,
    });
    const events = new Emitter<PlayerEvent>();
    let currentTrack: MusicTrack | null = null;
    let phase: 'idle' | 'loading' | 'loaded' = 'idle';
    let volume = 1;
    let rate = 1;
    let playRetryTimer: ReturnType<typeof setTimeout> | undefined;
    let shouldPlay = false;
    let wasPlaying = false;

    function getMetadata() {
        return {
            title: currentTrack?.title ?? t('device.mediaControls.idleTitle'),
            artist: currentTrack?.artist ?? '',
        };
    }

    function finishTrack(event: 'ended' | 'failed'): void {
        phase = 'idle';
        events.emit(event);
    }

    function handlePlayingChange(isPlaying: boolean): void {
        wasPlaying = isPlaying;
        if (isPlaying === shouldPlay) return;
        if (Platform.OS === 'ios') {
            // iOS has no media controls here. expo-audio itself resumes after a call, even if
            // `pause` was called during it.
            if (isPlaying) player.pause();
            return;
        }
        shouldPlay = isPlaying;
        events.emit(isPlaying ? 'resumedExternally' : 'pausedExternally');
    }

    // A status can predate the last call, so each change is confirmed against the live player.
    function handleStatus(status: AudioStatus): void {
        if (phase === 'idle') return;
        if (status.error) return finishTrack('failed');
        if (phase === 'loading') {
            if (!player.isLoaded) return;
            phase = 'loaded';
            return events.emit('loaded');
        }
        if (status.didJustFinish) return finishTrack('ended');
        if (status.playing !== wasPlaying && status.playing === player.playing) {
            handlePlayingChange(status.playing);
        }
        if (!status.playing || !shouldPlay) return;
        // On iOS, expo-audio resumes after an interruption at rate 1.
        if (Platform.OS === 'ios' && status.playbackRate === 1 && rate !== 1) setRate(rate);
        events.emit('progress');
    }

    function startPlayback(): void {
        clearTimeout(playRetryTimer);
        shouldPlay = true;
        try {
            player.play();
        } catch {
            // iOS refuses to activate the session until shortly after a call has ended.
            playRetryTimer = setTimeout(startPlayback, PLAY_RETRY_MS);
        }
    }

    function pausePlayback(): void {
        clearTimeout(playRetryTimer);
        shouldPlay = false;
        wasPlaying = false;
        player.pause();
    }

    function setRate(newRate: number): void {
        rate = newRate;
        // Lower qualities let the pitch follow the rate.
        player.setPlaybackRate(rate, 'high');
    }

    player.addListener('playbackStatusUpdate', handleStatus);

    return {
        loadTrack(track, options) {
            // `replace` would start the new track if the old one were playing.
            pausePlayback();
            currentTrack = track;
            player.loop = false;
            try {
                player.replace(resolveSource(track));
            } catch {
                phase = 'idle';
                // Deferred, so that a listener that loads the next track does not re-enter.
                queueMicrotask(() => currentTrack === track && events.emit('failed'));
                return;
            }
            phase = 'loading';
            setRate(1);
            // After `setRate`: iOS copies the pitch algorithm when it queues the next repeat.
            player.loop = options?.isLooping ?? false;
            player.volume = volume;
            player.updateLockScreenMetadata(getMetadata());
        },
        play: startPlayback,
        pause: pausePlayback,
        setRate,
        setVolume(newVolume) {
            volume = newVolume;
            player.volume = newVolume;
        },
        setMediaControlsActive: (isActive) =>
            player.setActiveForLockScreen(isActive, getMetadata()),
        onEvent: events.subscribe,
    };
}
