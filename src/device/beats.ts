import type { AudioSource } from 'expo-audio';
import { t } from '@/locale';
import type { MusicTrack } from '@/ports/music-library';
import { BEAT_NAMES, BEAT_TEMPOS_BPM, getLoopDurationS, type BeatName } from './beat-tempos';

// WAV, because MP3 and AAC pad their ends with silence that breaks a loop.
const BEAT_ASSETS: Record<BeatName, AudioSource> = {
    walk: require('../../assets/audio/beat-walk.wav'),
    jog: require('../../assets/audio/beat-jog.wav'),
    run: require('../../assets/audio/beat-run.wav'),
};

/** Slowest first. */
export function listBeats(): MusicTrack[] {
    return BEAT_NAMES.map((name) => ({
        id: `beat:${name}`,
        source: 'beat',
        locator: name,
        title: t(`device.beats.${name}`),
        artist: t('device.beats.artist', { tempoBpm: BEAT_TEMPOS_BPM[name] }),
        durationS: getLoopDurationS(name),
        isProtected: false,
    }));
}

export function getBeatSource(track: MusicTrack): AudioSource {
    const name = BEAT_NAMES.find((candidate) => candidate === track.locator);
    if (!name) throw new Error(`No built-in beat has the locator "${track.locator}"`);
    return BEAT_ASSETS[name];
}
