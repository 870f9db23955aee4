import type { Ports } from '@/ports';
import { createAudioDucker } from './audio-ducker';
import { createAudioSession } from './audio-session';
import { createAuthBrowser } from './auth-browser';
import { createClock } from './clock';
import { createCrashReporter } from './crash-reporter';
import { getDeviceInfo } from './device-info';
import { createFileSharer } from './file-sharer';
import { createGameNetwork } from './game-network';
import { createHaptics } from './haptics';
import { createIdGenerator } from './ids';
import { createAppLifecycle } from './lifecycle';
import { createLocationProvider } from './location';
import { createLockScreen } from './lock-screen';
import { createMusicLibrary, resolveTrackSource } from './music-library';
import { createSongLibrary } from './music-library/song-library';
import { createMusicPlayer } from './music-player';
import { createNetworkMonitor } from './network';
import { setUpNotifications } from './notification-setup';
import { createPermissionProvider } from './permissions';
import { createReminderScheduler } from './reminders';
import { createRouteMap } from './route-map';
import { createSecretStore } from './secrets';
import { createSpeech } from './speech';
import { createStorage } from './storage';
import { createScreenWakeLock } from './wake-lock';

/** Call this once, while the entry file loads: it defines the background location task. */
export function createDevicePorts(): Omit<Ports, 'backend'> {
    // First, so that a failure in any adapter below is reported.
    const crashReporter = createCrashReporter();
    const clock = createClock();
    const ids = createIdGenerator();
    const lifecycle = createAppLifecycle();
    const notificationSetup = setUpNotifications();
    const player = createMusicPlayer(resolveTrackSource);
    const songLibrary = createSongLibrary();

    return {
        audioSession: createAudioSession(player, lifecycle, clock),
        authBrowser: createAuthBrowser(),
        clock,
        crashReporter,
        deviceInfo: getDeviceInfo(),
        fileSharer: createFileSharer(),
        gameNetwork: createGameNetwork(),
        haptics: createHaptics(),
        ids,
        lifecycle,
        location: createLocationProvider(),
        lockScreen: createLockScreen(notificationSetup, clock),
        musicLibrary: createMusicLibrary(songLibrary, ids),
        network: createNetworkMonitor(),
        permissions: createPermissionProvider(songLibrary),
        player,
        reminders: createReminderScheduler(notificationSetup),
        routeMap: createRouteMap(),
        secrets: createSecretStore(),
        speech: createSpeech(createAudioDucker()),
        storage: createStorage(),
        wakeLock: createScreenWakeLock(),
    };
}
