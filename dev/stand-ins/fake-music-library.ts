import type { MusicLibrary, MusicTrack } from '@/ports/music-library';

export function createTrack(title: string, overrides: Partial<MusicTrack> = {}): MusicTrack {
    return {
        id: title,
        source: 'library',
        locator: title,
        title,
        artist: null,
        durationS: 200,
        isProtected: false,
        ...overrides,
    };
}

export class FakeMusicLibrary implements MusicLibrary {
    songs = [createTrack('First Light'), createTrack('Long Way Round')];
    beats = [createTrack('Beat', { source: 'beat', durationS: 12 })];
    /** What the simulated user picks in the file picker. */
    filesToImport: MusicTrack[] = [];
    readonly deletedFiles: MusicTrack[] = [];

    async listSongs(): Promise<MusicTrack[]> {
        return this.songs;
    }

    listBeats(): MusicTrack[] {
        return this.beats;
    }

    async importFiles(): Promise<MusicTrack[]> {
        return this.filesToImport;
    }

    async deleteImportedFile(track: MusicTrack): Promise<void> {
        this.deletedFiles.push(track);
    }
}
