import { createIdGenerator } from '@/device/ids';
import { createMusicPlayer } from '@/device/music-player';
import { createSpeech } from '@/device/speech';
import { createStorage } from '@/device/storage';
import type { Ports } from '@/ports';
import type { SpeechSynthesizer } from '@/ports/audio';
import { SimulatedRunner } from '../simulator/runner';
import { FakeAudioSession } from '../stand-ins/fake-audio-session';
import { FakeLocation } from '../stand-ins/fake-location';
import { FakeLockScreen, FakeReminders } from '../stand-ins/fake-notifications';
import { createPermissionState, FakePermissions } from '../stand-ins/fake-permissions';
import { FAKE_DEVICE_INFO, FakeLifecycle, FakeNetwork } from '../stand-ins/fake-system';
import { createUnencryptedSecretStore } from '../stand-ins/memory-storage';
import { downloadSharer } from './download-sharer';
import type { RecordingPlayback } from './recording-playback';
import { resolveSampleSource, sampleMusicLibrary } from './sample-music';
import { createServerPorts } from './server-ports';
import { SteppedClock } from './stepped-clock';

const SAVED_STATE_KEY = 'dev.phone';

/** The simulated phone in the browser. Its player, speech and storage are the real adapters. */
export class BrowserPhone {
    speedMps = 5000 / 1800;
    hasSignal = true;
    recording: RecordingPlayback | null = null;
    readonly spokenTexts: string[] = [];
    readonly runner = new SimulatedRunner({ route: 'park', noise: 'openSky' });
    readonly clock = new SteppedClock();
    readonly audioSession = new FakeAudioSession();
    readonly lifecycle = new FakeLifecycle();
    readonly permissions = new FakePermissions(createPermissionState('undetermined'));
    readonly location = new FakeLocation(this.permissions);
    readonly lockScreen = new FakeLockScreen();
    readonly network = new FakeNetwork();
    readonly reminders = new FakeReminders(this.clock);
    readonly ports: Ports;
    /** The last second at which no workout was being tracked. */
    private idleUntilMs = 0;

    constructor(storage = createStorage()) {
        this.ports = {
            audioSession: this.audioSession,
            clock: this.clock,
            crashReporter: { recordError: (error) => console.error(error) },
            deviceInfo: FAKE_DEVICE_INFO,
            fileSharer: downloadSharer,
            haptics: { playFeedback: () => {} },
            ids: createIdGenerator(),
            lifecycle: this.lifecycle,
            location: this.location,
            lockScreen: this.lockScreen,
            musicLibrary: sampleMusicLibrary,
            network: this.network,
            permissions: this.permissions,
            player: createMusicPlayer(resolveSampleSource),
            reminders: this.reminders,
            routeMap: null,
            secrets: createUnencryptedSecretStore(storage),
            speech: this.createLoggedSpeech(),
            storage,
            wakeLock: { setKeepAwake: () => {} },
            ...createServerPorts(this.network),
        };
        this.restoreState();
        this.idleUntilMs = this.clock.timeMs;
        window.addEventListener('pagehide', () => this.saveState());
        this.clock.seconds.subscribe(() => this.advanceOneSecond());
    }

    setLocked(isLocked: boolean): void {
        this.clock.areJsTimersFrozen = isLocked;
        this.lifecycle.setForeground(!isLocked);
    }

    private advanceOneSecond(): void {
        const nowMs = this.clock.timeMs;
        if (!this.location.isTracking) this.idleUntilMs = nowMs;
        if (this.recording) {
            this.playRecording(this.recording, nowMs);
        } else {
            this.runner.advanceOneSecond(this.location.isTracking ? this.speedMps : 0);
            if (this.hasSignal) this.location.deliverFixes([this.runner.getFix(nowMs)]);
        }
        this.audioSession.emitHeartbeat();
    }

    private playRecording(recording: RecordingPlayback, nowMs: number): void {
        if (!this.location.isTracking) return this.location.deliverFixes(recording.rewind(nowMs));
        for (const { fixes, events } of recording.takeDueDeliveries(this.idleUntilMs, nowMs)) {
            if (this.hasSignal) this.location.deliverFixes(fixes);
            events
                .filter((event) => event !== 'kill')
                .forEach((event) => this.lockScreen.commands.emit(event));
        }
        if (recording.hasEnded) recording.onEnded();
    }

    private createLoggedSpeech(): SpeechSynthesizer {
        const speech = createSpeech();
        return {
            stop: speech.stop,
            speak: (text, voice, onDone) => {
                this.spokenTexts.push(text);
                speech.speak(text, voice, onDone);
            },
        };
    }

    /** A reload kills the app, but not the world around it. */
    private saveState(): void {
        const { timeMs, timeScale, utcOffsetMin } = this.clock;
        const { position, noiseName } = this.runner;
        const state = {
            savedAtMs: Date.now(),
            speedMps: this.speedMps,
            clock: { timeMs, timeScale, utcOffsetMin },
            runner: { position, noiseName },
            permissions: this.permissions.state,
        };
        localStorage.setItem(SAVED_STATE_KEY, JSON.stringify(state));
    }

    private restoreState(): void {
        const state = JSON.parse(localStorage.getItem(SAVED_STATE_KEY) ?? 'null');
        if (!state) return;
        this.speedMps = state.speedMps;
        Object.assign(this.permissions.state, state.permissions);
        Object.assign(this.runner, state.runner);
        Object.assign(this.clock, state.clock);
        if (this.clock.timeScale > 0) this.clock.timeMs += Date.now() - state.savedAtMs;
    }
}
