import { Platform } from 'react-native';
import type { MusicTrack } from '@/ports/music-library';
import type { PermissionStatus } from '@/ports/permissions';
import { createIosSongLibrary } from './ios-songs';

/** The songs that the system keeps for all apps. */
export interface SongLibrary {
    getPermission(): Promise<PermissionStatus>;
    requestPermission(): Promise<unknown>;
    listSongs(): Promise<MusicTrack[]>;
}

export function createSongLibrary(): SongLibrary {
    if (Platform.OS === 'android') {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- Not linked on iOS.
        const androidSongs: typeof import('./android-songs') = require('./android-songs');
        return androidSongs.createAndroidSongLibrary();
    }
    return createIosSongLibrary();
}
