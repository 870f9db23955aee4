// The libraries' own JavaScript runs in these tests. Only the native modules under it are fakes.
import { nativeAudio, nativeInterruptions } from './native/audio';
import { nativeLocation, nativeTaskManager } from './native/location';
import { nativeMediaLibrary, nativeMusicLibrary } from './native/music-library';
import { nativeNotifications } from './native/notifications';
import { nativeModules } from './native/registry';
import { nativeSpeech } from './native/speech';
import { nativeSystem } from './native/system';
import { nativeWidgets } from './native/widgets';
import { setPlatform } from './platform';

const UNLINKED_MODULES = ['ExpoGo', 'RubatoGameCenter', 'RubatoPlayGames'];
const FAKE_MODULES = {
    ExpoAudio: nativeAudio,
    ExpoLocation: nativeLocation,
    ExpoMediaLibraryNext: nativeMediaLibrary,
    ExpoNotificationCategoriesModule: nativeNotifications,
    ExpoNotificationChannelManager: nativeNotifications,
    ExpoNotificationPermissionsModule: nativeNotifications,
    ExpoNotificationPresenter: nativeNotifications,
    ExpoNotificationScheduler: nativeNotifications,
    ExpoNotificationsEmitter: nativeNotifications,
    ExpoNotificationsHandlerModule: nativeNotifications,
    ExpoSpeech: nativeSpeech,
    ExpoTaskManager: nativeTaskManager,
    ExpoWidgets: nativeWidgets,
    RubatoAudioInterruptions: nativeInterruptions,
    RubatoMusicLibrary: nativeMusicLibrary,
};

function resetNativeModules() {
    nativeModules.clear();
    UNLINKED_MODULES.forEach((name) => nativeModules.set(name, null));
    Object.entries(nativeSystem).forEach(([name, spies]) => nativeModules.set(name, spies));
    for (const [name, nativeModule] of Object.entries(FAKE_MODULES)) {
        nativeModule.reset();
        nativeModules.set(name, nativeModule);
    }
}

const core = jest.requireMock('expo-modules-core');
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requirePresetModule = core[functionName];
    core[functionName] = (name) =>
        nativeModules.has(name) ? nativeModules.get(name) : requirePresetModule(name);
}

resetNativeModules();
beforeEach(() => {
    resetNativeModules();
    setPlatform('android');
});
