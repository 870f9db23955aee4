import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import type { Ports } from '@/ports';
import type { SharedFile } from '@/ports/system';
import { createServices, type Services } from '@/services';
import { FakeAudioSession } from './fake-audio-session';
import { FakeLocation } from './fake-location';
import { FakeMusicLibrary } from './fake-music-library';
import { FakeLockScreen, FakeReminders } from './fake-notifications';
import { FakePermissions } from './fake-permissions';
import { FakePlayer } from './fake-player';
import { FakeSpeech } from './fake-speech';
import { FAKE_DEVICE_INFO, FakeLifecycle, FakeNetwork } from './fake-system';
import { createUnencryptedSecretStore, MemoryStorage } from './memory-storage';
import { VirtualClock } from './virtual-clock';

/** A whole phone in memory, on which the real services run. Replay, tests and benchmarks use it. */
export class VirtualPhone {
    readonly clock = new VirtualClock(Date.parse('2027-03-06T09:00:00Z'));
    readonly audioSession = new FakeAudioSession();
    readonly lifecycle = new FakeLifecycle();
    readonly permissions = new FakePermissions();
    readonly location = new FakeLocation(this.permissions);
    readonly lockScreen = new FakeLockScreen();
    readonly musicLibrary = new FakeMusicLibrary();
    readonly network = new FakeNetwork();
    readonly player = new FakePlayer();
    readonly reminders = new FakeReminders(this.clock);
    readonly speech = new FakeSpeech();
    readonly storage = new MemoryStorage();
    readonly sharedFiles: SharedFile[] = [];
    readonly ports: Ports;
    isKeptAwake = false;
    /** The running app. Set by `launchApp`. */
    services!: Services;

    constructor(overrides: Partial<Ports> = {}) {
        this.ports = {
            audioSession: this.audioSession,
            authBrowser: {
                getRedirectUrl: () => 'rubato://health-link',
                openAuthSession: async () => null,
            },
            backend: null,
            clock: this.clock,
            crashReporter: { recordError: () => {} },
            deviceInfo: FAKE_DEVICE_INFO,
            fileSharer: { shareFile: async (file) => void this.sharedFiles.push(file) },
            gameNetwork: null,
            haptics: { playFeedback: () => {} },
            ids: { createUuid: randomUUID },
            lifecycle: this.lifecycle,
            location: this.location,
            lockScreen: this.lockScreen,
            musicLibrary: this.musicLibrary,
            network: this.network,
            permissions: this.permissions,
            player: this.player,
            reminders: this.reminders,
            routeMap: null,
            secrets: createUnencryptedSecretStore(this.storage),
            speech: this.speech,
            storage: this.storage,
            wakeLock: { setKeepAwake: (isOn) => void (this.isKeptAwake = isOn) },
            ...overrides,
        };
    }

    async launchApp(): Promise<Services> {
        this.clock.startNativeInterval(() => {
            this.speech.advanceOneSecond();
            this.player.advanceOneSecond();
            this.audioSession.emitHeartbeat();
        }, 1000);
        this.services = createServices(this.ports);
        await flushPromises();
        return this.services;
    }

    /** Ends the process without warning. Storage, notifications and reminders outlive it. */
    killApp(): void {
        this.clock.clearTimers();
        this.player.pause();
        this.player.setVolume(1);
        this.speech.stop();
        [
            this.audioSession.heartbeats,
            this.audioSession.interruptions,
            this.lifecycle.changes,
            this.location.batches,
            this.location.signal,
            this.lockScreen.commands,
            this.network.changes,
            this.player.events,
        ].forEach((emitter) => emitter.removeAllListeners());
    }

    setLocked(isLocked: boolean): void {
        this.clock.areJsTimersFrozen = isLocked;
        this.lifecycle.setForeground(!isLocked);
    }

    /** Lets promises settle every second. Timers due at the very end have not run yet. */
    async advanceTo(uptimeMs: number): Promise<void> {
        do {
            await flushPromises();
            this.clock.advanceTo(Math.min(uptimeMs, this.clock.getUptimeMs() + 1000));
        } while (this.clock.getUptimeMs() < uptimeMs);
    }

    async advanceSeconds(seconds: number): Promise<void> {
        await this.advanceTo(this.clock.getUptimeMs() + seconds * 1000);
        this.clock.runDueTimers();
        await flushPromises();
    }
}
