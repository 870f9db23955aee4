import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioInterruption, AudioSession } from '@/ports/audio';
import type { Clock } from '@/ports/clock';
import type { AppLifecycle } from '@/ports/system';
import { Emitter, type Unsubscribe } from '@/utils/emitter';
import { requireAudioInterruptions } from '../../modules/audio-interruptions';
import { startHeartbeat } from './heartbeat';
import type { MediaControls } from './music-player';
import { createSerialQueue } from './serial-queue';

/** Without this foreground service, Android stops background audio after a few minutes. */
function startMediaService(controls: MediaControls, lifecycle: AppLifecycle): Unsubscribe {
    let isStarted = false;

    // Android refuses the start from the background, as after it has revived a killed process.
    function startIfForeground(isForeground: boolean): void {
        if (isStarted || !isForeground) return;
        controls.setMediaControlsActive(true);
        isStarted = true;
    }

    startIfForeground(lifecycle.isForeground());
    const unsubscribe = lifecycle.onForegroundChange(startIfForeground);
    return () => {
        unsubscribe();
        controls.setMediaControlsActive(false);
    };
}

export function createAudioSession(
    controls: MediaControls,
    lifecycle: AppLifecycle,
    clock: Clock,
): AudioSession {
    const heartbeats = new Emitter();
    const interruptions = new Emitter<AudioInterruption>();
    const enqueue = createSerialQueue();
    const cleanups: Unsubscribe[] = [];

    async function openSession(): Promise<void> {
        if (cleanups.length > 0) return;
        await setAudioModeAsync({
            playsInSilentMode: true,
            shouldPlayInBackground: true,
            interruptionMode: 'mixWithOthers',
        });
        const subscription = requireAudioInterruptions().addListener('onInterruption', ({ kind }) =>
            interruptions.emit(kind),
        );
        cleanups.push(() => subscription.remove());
        cleanups.push(startHeartbeat(clock, () => heartbeats.emit()));
        // On iOS, lock-screen controls need a session that stops other apps.
        if (Platform.OS === 'android') cleanups.push(startMediaService(controls, lifecycle));
    }

    async function closeSession(): Promise<void> {
        cleanups.splice(0).forEach((cleanup) => cleanup());
    }

    return {
        open: () => enqueue(openSession),
        close: () => enqueue(closeSession),
        onHeartbeat: heartbeats.subscribe,
        onInterruption: interruptions.subscribe,
    };
}
