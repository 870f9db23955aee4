import { t } from '@/locale';
import type { MusicTrack } from '@/ports/music-library';
import { requireMusicLibrary, type LibrarySong } from '../../../modules/music-library';
import type { SongLibrary } from './song-library';

function convertToTrack(song: LibrarySong): MusicTrack {
    return {
        id: `library:${song.persistentId}`,
        source: 'library',
        locator: song.assetUrl ?? '',
        title: song.title || t('device.untitledTrack'),
        artist: song.artist || null,
        durationS: song.durationS || null,
        isProtected: song.hasProtectedAsset || !song.assetUrl,
    };
}

export function createIosSongLibrary(): SongLibrary {
    const nativeLibrary = requireMusicLibrary();
    return {
        getPermission: () => nativeLibrary.getPermission(),
        requestPermission: () => nativeLibrary.requestPermission(),
        listSongs: async () => (await nativeLibrary.listSongs()).map(convertToTrack),
    };
}
