import type { AudioSource } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { getBeatSource, listBeats } from '@/device/beats';
import type { MusicLibrary, MusicTrack } from '@/ports/music-library';
import { createTrack } from '../stand-ins/fake-music-library';

/** The sample songs borrow the audio of the built-in beats. */
const SAMPLE_SONGS = [
    createTrack('First Light', { locator: 'run', artist: 'The Pacers', durationS: 214 }),
    createTrack('Long Way Round', { locator: 'jog', artist: 'Negative Split', durationS: 187 }),
    createTrack('Café au Lait', { locator: 'walk', artist: 'Fartlek', durationS: 243 }),
    createTrack('Locked Groove', { artist: 'Subscription', durationS: 201, isProtected: true }),
];

export function resolveSampleSource(track: MusicTrack): AudioSource {
    return track.source === 'file' ? track.locator : getBeatSource(track);
}

/** An imported file lives in the page's memory, so after a reload it counts as missing. */
export const sampleMusicLibrary: MusicLibrary = {
    listSongs: async () => SAMPLE_SONGS,
    listBeats,
    async importFiles() {
        const { assets } = await getDocumentAsync({
            type: 'audio/*',
            multiple: true,
            base64: false,
        });
        return (assets ?? []).map(({ name, uri }) =>
            createTrack(name, { id: uri, source: 'file', locator: uri, durationS: null }),
        );
    },
    deleteImportedFile: async (track) => URL.revokeObjectURL(track.locator),
};
