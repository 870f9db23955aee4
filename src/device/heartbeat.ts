import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import type { Clock } from '@/ports/clock';
import type { Unsubscribe } from '@/utils/emitter';

const HEARTBEAT_INTERVAL_MS = 1000;

/** A locked Android phone stops JavaScript timers, but still delivers a player's status events. */
function startSilentPlayer(onHeartbeat: () => void): Unsubscribe {
    const player = createAudioPlayer(require('../../assets/audio/silence.wav'), {
        updateInterval: HEARTBEAT_INTERVAL_MS,
    });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
        // Every player has a media session, so a headset button can pause this one.
        if (status.isLoaded && !status.playing) player.play();
        onHeartbeat();
    });
    player.loop = true;
    player.play();
    return () => {
        subscription.remove();
        player.remove();
        player.release();
    };
}

export function startHeartbeat(clock: Clock, onHeartbeat: () => void): Unsubscribe {
    // On iOS, background positioning keeps timers running, also through a call.
    return Platform.OS === 'android'
        ? startSilentPlayer(onHeartbeat)
        : clock.startInterval(onHeartbeat, HEARTBEAT_INTERVAL_MS);
}
