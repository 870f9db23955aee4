import { shuffle } from 'es-toolkit/array';
import { t } from '@/locale';
import type { MusicTrack } from '@/ports/music-library';
import type { SettingsStorage, TrackListName } from '@/storage/settings-storage';
import { tryWrite, type ServiceContext } from './context';

/** The music that the user can pick from, and what they picked. */
export class PlaylistService {
    constructor(
        private readonly context: ServiceContext,
        private readonly storage: SettingsStorage,
    ) {
        context.stores.playlist.setState({
            importedTracks: storage.readTrackList('importedTracks') ?? [],
            pickedTracks: storage.readTrackList('pickedTracks'),
        });
        context.stores.permissions.subscribe((current, previous) => {
            if (current.state?.musicLibrary !== previous.state?.musicLibrary)
                void this.refreshSongs();
        });
    }

    listBeats(): MusicTrack[] {
        return this.context.ports.musicLibrary.listBeats();
    }

    async refreshSongs(): Promise<MusicTrack[]> {
        const { ports, stores, diagnostics } = this.context;
        let songs: MusicTrack[] = [];
        try {
            const { musicLibrary } = await ports.permissions.getState();
            if (musicLibrary === 'granted') songs = await ports.musicLibrary.listSongs();
        } catch (error) {
            diagnostics.logFailure('musicLibrary.listSongs', error);
        }
        stores.playlist.setState({ songs });
        return songs;
    }

    /** The tracks for one workout, in playing order. */
    async createQueue(): Promise<MusicTrack[]> {
        const { pickedTracks, songs } = this.context.stores.playlist.getState();
        return pickedTracks ?? shuffle(songs ?? (await this.refreshSongs()));
    }

    addTrack(track: MusicTrack): void {
        this.saveTrackList('pickedTracks', [...this.getPicksWithout(track), track]);
    }

    removeTrack(track: MusicTrack): void {
        this.saveTrackList('pickedTracks', this.getPicksWithout(track));
    }

    moveTrack(track: MusicTrack, toIndex: number): void {
        const tracks = this.getPicksWithout(track);
        tracks.splice(toIndex, 0, track);
        this.saveTrackList('pickedTracks', tracks);
    }

    selectShuffledLibrary(): void {
        this.saveTrackList('pickedTracks', null);
    }

    selectVoiceOnly(): void {
        this.saveTrackList('pickedTracks', []);
    }

    async importFiles(): Promise<void> {
        const { ports, stores, diagnostics } = this.context;
        try {
            const tracks = await ports.musicLibrary.importFiles();
            if (tracks.length === 0) return;
            const { importedTracks, pickedTracks } = stores.playlist.getState();
            this.saveTrackList('importedTracks', [...importedTracks, ...tracks]);
            this.saveTrackList('pickedTracks', [...(pickedTracks ?? []), ...tracks]);
        } catch (error) {
            diagnostics.logFailure('musicLibrary.importFiles', error);
            stores.toast.setState({ message: t('music.importFailed') });
        }
    }

    deleteImportedFile(track: MusicTrack): void {
        const { ports, stores, diagnostics } = this.context;
        const { importedTracks, pickedTracks } = stores.playlist.getState();
        if (pickedTracks) this.removeTrack(track);
        this.saveTrackList(
            'importedTracks',
            importedTracks.filter(({ id }) => id !== track.id),
        );
        diagnostics.runIsolated('musicLibrary.delete', () =>
            ports.musicLibrary.deleteImportedFile(track),
        );
    }

    private getPicksWithout(track: MusicTrack): MusicTrack[] {
        const { pickedTracks } = this.context.stores.playlist.getState();
        return (pickedTracks ?? []).filter(({ id }) => id !== track.id);
    }

    private saveTrackList(name: TrackListName, tracks: MusicTrack[] | null): void {
        this.context.stores.playlist.setState({ [name]: tracks });
        tryWrite(this.context, () => this.storage.writeTrackList(name, tracks));
    }
}
