import * as MediaLibrary from 'expo-media-library';
import type { MusicTrack } from '@/ports/music-library';
import { parseAudioFileName } from './file-names';
import type { SongLibrary } from './song-library';

// expo-media-library does not say which audio is music, so length, name and directory decide.
const MIN_SONG_DURATION_MS = 45_000;
const VOICE_NOTE_PATTERN = /^(PTT|AUD)-\d{8}-WA|^(voice|recording|call)[ _-]?\d|\.(amr|3ga|3gp)$/i;
const NON_MUSIC_DIRECTORIES = [
    'Alarms',
    'Audiobooks',
    'Call',
    'Notifications',
    'Podcasts',
    'Recordings',
    'Ringtones',
    'Voice Recorder',
    'call_rec',
    'sound_recorder',
];

async function listAssetIds(directoryName: string): Promise<string[]> {
    // On Android, an album is a directory.
    const album = await MediaLibrary.Album.get(directoryName);
    return album ? (await album.getAssets()).map((asset) => asset.id) : [];
}

function isLikelySong({ duration, filename }: MediaLibrary.AssetMetadata): boolean {
    const isShort = duration !== null && duration < MIN_SONG_DURATION_MS;
    return !isShort && !VOICE_NOTE_PATTERN.test(filename ?? '');
}

function convertToTrack({ id, duration, filename }: MediaLibrary.AssetMetadata): MusicTrack {
    const { title, isProtected } = parseAudioFileName(filename ?? '');
    return {
        id: `library:${id}`,
        source: 'library',
        // An asset's id is its content:// URI.
        locator: id,
        title,
        artist: null,
        durationS: duration ? duration / 1000 : null,
        isProtected,
    };
}

async function listSongs(): Promise<MusicTrack[]> {
    // A query with no limit returns every row.
    const assets = await new MediaLibrary.Query()
        .eq(MediaLibrary.AssetField.MEDIA_TYPE, MediaLibrary.MediaType.AUDIO)
        .exeForMetadata();
    const nonMusicIds = new Set(
        (await Promise.all(NON_MUSIC_DIRECTORIES.map(listAssetIds))).flat(),
    );
    return assets
        .filter((asset) => isLikelySong(asset) && !nonMusicIds.has(asset.id))
        .map(convertToTrack);
}

export function createAndroidSongLibrary(): SongLibrary {
    const isWriteOnly = false;
    return {
        getPermission: async () =>
            (await MediaLibrary.getPermissionsAsync(isWriteOnly, ['audio'])).status,
        requestPermission: () => MediaLibrary.requestPermissionsAsync(isWriteOnly, ['audio']),
        listSongs,
    };
}
