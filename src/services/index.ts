import type { Ports } from '@/ports';
import { LiveWorkoutStorage } from '@/storage/live-workout-storage';
import { SettingsStorage } from '@/storage/settings-storage';
import { createStores } from '@/stores';
import { MusicService } from './audio/music';
import { MusicPreviewService } from './audio/music-preview';
import { VoiceService } from './audio/voice';
import { Diagnostics } from './diagnostics';
import { GpxExportService } from './gpx-export';
import { HistoryService } from './history';
import { HistoryRepository } from './history-repository';
import { PermissionService } from './permissions';
import { PlaylistService } from './playlist';
import { createDefaultProfile, ProfileService } from './profile';
import { createServerServices } from './server-services';
import { SignalService } from './signal';
import { ToastService } from './toast';
import { LiveWorkoutService } from './workout/live-workout';
import { SummaryService } from './workout/summary';

/** Builds the whole app except its screens, and reopens a workout that was under way. */
export function createServices(ports: Ports) {
    const settingsStorage = new SettingsStorage(ports.storage);
    const liveStorage = new LiveWorkoutStorage(ports.storage);
    const stores = createStores(settingsStorage.readProfile() ?? createDefaultProfile(ports));
    const context = { ports, stores, diagnostics: new Diagnostics(ports.clock) };

    const permissions = new PermissionService(context);
    const playlist = new PlaylistService(context, settingsStorage);
    const music = new MusicService(context);
    const voice = new VoiceService(context);
    const profile = new ProfileService(context, settingsStorage);
    const repository = new HistoryRepository(context);
    const history = new HistoryService(context, repository);
    const liveWorkout = new LiveWorkoutService(context, {
        music,
        voice,
        playlist,
        permissions,
        storage: liveStorage,
    });
    const summary = new SummaryService(context, liveWorkout, liveStorage, history);

    const services = {
        stores,
        gpxExport: new GpxExportService(context, history),
        history,
        liveWorkout,
        music,
        musicPreview: new MusicPreviewService(context, music, playlist),
        permissions,
        playlist,
        profile,
        signal: new SignalService(context, permissions),
        summary,
        toast: new ToastService(context),
        voice,
        ...createServerServices(context, { history, repository, profile }),
        // Ports that screens use as they are.
        crashReporter: ports.crashReporter,
        deviceInfo: ports.deviceInfo,
        haptics: ports.haptics,
        lifecycle: ports.lifecycle,
        routeMap: ports.routeMap,
    };

    liveWorkout.restoreWorkout();
    summary.closeIfAlreadySaved();
    void permissions.refreshState();
    services.sync.startSyncing();
    return services;
}

export type Services = ReturnType<typeof createServices>;
