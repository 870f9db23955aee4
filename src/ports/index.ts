import type { AudioSession, MusicPlayer, SpeechSynthesizer } from './audio';
import type { Backend } from './backend';
import type { Clock } from './clock';
import type { GameNetwork } from './game-network';
import type { LocationProvider } from './location';
import type { LockScreen } from './lock-screen';
import type { MusicLibrary } from './music-library';
import type { PermissionProvider } from './permissions';
import type { ReminderScheduler } from './reminders';
import type { RouteMap } from './route-map';
import type { SecretStore, StorageProvider } from './storage';
import type {
    AppLifecycle,
    AuthBrowser,
    CrashReporter,
    DeviceInfo,
    FileSharer,
    Haptics,
    IdGenerator,
    NetworkMonitor,
    ScreenWakeLock,
} from './system';

/** Everything outside the app. A port is null when the build does not configure its service. */
export interface Ports {
    audioSession: AudioSession;
    authBrowser: AuthBrowser;
    backend: Backend | null;
    clock: Clock;
    crashReporter: CrashReporter | null;
    deviceInfo: DeviceInfo;
    fileSharer: FileSharer;
    gameNetwork: GameNetwork | null;
    haptics: Haptics;
    ids: IdGenerator;
    lifecycle: AppLifecycle;
    location: LocationProvider;
    lockScreen: LockScreen;
    musicLibrary: MusicLibrary;
    network: NetworkMonitor;
    permissions: PermissionProvider;
    player: MusicPlayer;
    reminders: ReminderScheduler;
    routeMap: RouteMap | null;
    secrets: SecretStore;
    speech: SpeechSynthesizer;
    storage: StorageProvider;
    wakeLock: ScreenWakeLock;
}
