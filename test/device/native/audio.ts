import { Platform } from 'react-native';
import { FakeNativeModule } from './registry';

/** Follows expo-audio's AudioPlayer.kt and AudioPlayer.swift. */
class FakeAudioPlayer extends globalThis.expo.SharedObject {
    playing = false;
    isLoaded = false;
    loop = false;
    volume = 1;
    playbackRate = 1;
    playWhenReady = false;
    isReleased = false;
    lockScreenMetadata = null;

    constructor(source, updateInterval, keepAudioSessionActive) {
        super();
        Object.assign(this, { source, updateInterval, keepAudioSessionActive });
        nativeAudio.players.push(this);
    }

    play() {
        if (Platform.OS === 'ios' && nativeAudio.isInCall) throw new Error('Activation failed');
        this.setState({ playWhenReady: true });
    }

    pause() {
        this.setState({ playWhenReady: false });
    }

    /** Keeps the rate, and plays the new source if the old one was playing. */
    replace(source) {
        this.source = source;
        this.pitchQuality = undefined;
        this.setState({ isLoaded: false });
    }

    setPlaybackRate(rate, pitchQuality) {
        Object.assign(this, { playbackRate: rate, pitchQuality });
    }

    setActiveForLockScreen(isActive, metadata) {
        if (isActive && nativeAudio.isInBackground) throw new Error('Not allowed to start service');
        this.lockScreenMetadata = isActive ? metadata : null;
    }

    updateLockScreenMetadata(metadata) {
        this.lockScreenMetadata &&= metadata;
    }

    /** Only unregisters the player, which goes on playing until it is released. */
    remove() {}

    release() {
        this.isReleased = true;
        this.playing = false;
    }

    finishLoading() {
        this.setState({ isLoaded: true });
    }

    setState(change) {
        if (Object.entries(change).every(([key, value]) => this[key] === value)) return;
        Object.assign(this, change);
        this.playing = this.isLoaded && this.playWhenReady;
        this.sendStatus();
    }

    /** The status is a snapshot that reaches JavaScript later. */
    sendStatus(overrides = {}) {
        const { playing, isLoaded, playbackRate } = this;
        const status = {
            playing,
            isLoaded,
            playbackRate,
            didJustFinish: false,
            error: null,
            ...overrides,
        };
        setImmediate(() => this.emit('playbackStatusUpdate', status));
    }
}

class FakeAudioModule extends FakeNativeModule {
    AudioPlayer = FakeAudioPlayer;
    AudioRecorder = class {};

    reset() {
        Object.assign(this, { players: [], mode: null, isInCall: false, isInBackground: false });
    }

    async setAudioModeAsync(mode) {
        this.mode = mode;
    }
}

class FakeInterruptionsModule extends FakeNativeModule {
    reset() {
        this.removeAllListeners('onInterruption');
        this.stopDucking();
    }

    startDucking(timeoutMs) {
        this.duckingTimeoutMs = timeoutMs;
    }

    stopDucking() {
        this.duckingTimeoutMs = null;
    }
}

export const nativeAudio = new FakeAudioModule();
export const nativeInterruptions = new FakeInterruptionsModule();
