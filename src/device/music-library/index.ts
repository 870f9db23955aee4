import type { AudioSource } from 'expo-audio';
import type { MusicLibrary, MusicTrack } from '@/ports/music-library';
import type { IdGenerator } from '@/ports/system';
import { getBeatSource, listBeats } from '../beats';
import { deleteImportedFile, getImportedFile, importFiles } from './imported-files';
import type { SongLibrary } from './song-library';

export function resolveTrackSource(track: MusicTrack): AudioSource {
    switch (track.source) {
        case 'beat':
            return getBeatSource(track);
        case 'file':
            return { uri: getImportedFile(track).uri };
        case 'library':
            return { uri: track.locator };
    }
}

export function createMusicLibrary(songLibrary: SongLibrary, ids: IdGenerator): MusicLibrary {
    return {
        async listSongs() {
            // On iOS, a query with no permission would show the system prompt.
            const isGranted = (await songLibrary.getPermission()) === 'granted';
            return isGranted ? songLibrary.listSongs() : [];
        },
        listBeats,
        importFiles: () => importFiles(ids),
        deleteImportedFile,
    };
}
