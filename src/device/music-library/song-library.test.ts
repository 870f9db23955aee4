import { nativeMediaLibrary, nativeMusicLibrary } from '../../../test/device/native/music-library';
import { setPlatform } from '../../../test/device/platform';
import { createIdGenerator } from '../ids';
import { createMusicLibrary } from '.';
import { createSongLibrary } from './song-library';

const listSongs = () => createMusicLibrary(createSongLibrary(), createIdGenerator()).listSongs();

describe('on Android', () => {
    const ASSET = {
        id: 'content://media/external/audio/media/7',
        filename: 'Long_Way Home.mp3',
        mediaType: 'audio',
        duration: 201_500,
        directory: 'Music',
    };

    test('titles a song by its file name', async () => {
        nativeMediaLibrary.assets = [ASSET];
        expect(await listSongs()).toEqual([
            {
                id: `library:${ASSET.id}`,
                source: 'library',
                locator: ASSET.id,
                title: 'Long Way Home',
                artist: null,
                durationS: 201.5,
                isProtected: false,
            },
        ]);
    });

    test.each([
        ['a video', { mediaType: 'video' }],
        ['a short sound', { duration: 4_000 }],
        ['a long ringtone', { directory: 'Ringtones' }],
        ['a recording', { directory: 'Recordings' }],
        ['a voice message', { filename: 'PTT-20260101-WA0003.opus' }],
    ])('leaves out %s', async (_kind, overrides) => {
        nativeMediaLibrary.assets = [{ ...ASSET, ...overrides }];
        expect(await listSongs()).toEqual([]);
    });

    test.each([
        ['of unknown length', { duration: null }],
        ['whose name starts like a recording', { filename: 'Call Me.mp3' }],
    ])('keeps a song %s', async (_kind, overrides) => {
        nativeMediaLibrary.assets = [{ ...ASSET, ...overrides }];
        expect(await listSongs()).toHaveLength(1);
    });

    test('marks a FairPlay file as protected', async () => {
        nativeMediaLibrary.assets = [{ ...ASSET, filename: 'Bought.M4P' }];
        expect(await listSongs()).toMatchObject([{ isProtected: true }]);
    });
});

describe('on iOS', () => {
    const ITEM = {
        persistentId: '18446744073709551615',
        title: 'Long Way Home',
        artist: 'The Band',
        durationS: 201.5,
        assetUrl: 'ipod-library://item/item.m4a?id=18446744073709551615',
        hasProtectedAsset: false,
    };

    beforeEach(() => setPlatform('ios'));

    test('lists a song with its tags', async () => {
        nativeMusicLibrary.songs = [ITEM];
        expect(await listSongs()).toMatchObject([
            {
                locator: ITEM.assetUrl,
                title: 'Long Way Home',
                artist: 'The Band',
                isProtected: false,
            },
        ]);
    });

    test.each([
        ['is marked protected', { hasProtectedAsset: true }],
        ['has no asset URL', { assetUrl: undefined }],
    ])('reports a song that %s as protected', async (_reason, overrides) => {
        nativeMusicLibrary.songs = [{ ...ITEM, ...overrides }];
        expect(await listSongs()).toMatchObject([{ isProtected: true }]);
    });

    test('runs no query before the permission is granted', async () => {
        nativeMusicLibrary.status = 'undetermined';
        await listSongs();
        expect(nativeMusicLibrary.listSongs).not.toHaveBeenCalled();
    });
});
