import type { AudioPlayer, AudioPlayerOptions } from 'expo-audio';

export const PLAYER_OPTIONS: AudioPlayerOptions = {
    updateInterval: 1000,
    // Otherwise each pause and track end deactivates the iOS session, which cuts off a spoken cue.
    keepAudioSessionActive: true,
};

/** Returns false when iOS refuses to activate the audio session, as it does during a call. */
export function tryPlay(player: AudioPlayer): boolean {
    try {
        player.play();
        return true;
    } catch {
        return false;
    }
}
