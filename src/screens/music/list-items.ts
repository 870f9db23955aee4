import { deburr } from 'es-toolkit/string';
import { t } from '@/locale';
import type { MusicTrack } from '@/ports/music-library';

export type ListItem = { key: string } & (
    | { type: 'heading'; title: string; hint?: string }
    | { type: 'picked'; track: MusicTrack; index: number; isLast: boolean }
    | { type: 'available'; track: MusicTrack; isPicked: boolean }
);

interface ListInput {
    pickedTracks: MusicTrack[] | null;
    tracksBySource: Record<MusicTrack['source'], MusicTrack[]>;
    query: string;
}

/** Normalising 5,000 titles on every key press would make typing lag. */
const searchTexts = new WeakMap<MusicTrack, string>();

function normalizeText(text: string): string {
    return deburr(text).toLowerCase().replaceAll('’', "'");
}

function filterTracks(tracks: MusicTrack[], query: string): MusicTrack[] {
    const words = normalizeText(query).match(/\S+/g);
    if (!words) return tracks;
    return tracks.filter((track) => {
        const text =
            searchTexts.get(track) ?? normalizeText(`${track.title} ${track.artist ?? ''}`);
        searchTexts.set(track, text);
        return words.every((word) => text.includes(word));
    });
}

function createPlaylistItems({ pickedTracks, tracksBySource }: ListInput): ListItem[] {
    const tracks = pickedTracks ?? [];
    const isShuffled = pickedTracks === null && tracksBySource.library.length > 0;
    const hint =
        tracks.length > 0 ? undefined : t(isShuffled ? 'music.shuffledHint' : 'music.emptyHint');
    return [
        { key: 'playlist', type: 'heading', title: t('music.playlist'), hint },
        ...tracks.map((track, index): ListItem => ({
            key: `picked:${track.id}`,
            type: 'picked',
            track,
            index,
            isLast: index === tracks.length - 1,
        })),
    ];
}

function createSourceItems({ pickedTracks, tracksBySource, query }: ListInput): ListItem[] {
    const pickedIds = new Set(pickedTracks?.map((track) => track.id));
    return (['beat', 'file', 'library'] as const).flatMap((source): ListItem[] => {
        const tracks = filterTracks(tracksBySource[source], query);
        if (tracks.length === 0) return [];
        const hint = source === 'beat' ? t('music.beatsHint') : undefined;
        return [
            { key: source, type: 'heading', title: t(`music.sources.${source}`), hint },
            ...tracks.map((track): ListItem => ({
                key: track.id,
                type: 'available',
                track,
                isPicked: pickedIds.has(track.id),
            })),
        ];
    });
}

export type MusicView = 'playlist' | 'browse';

export function createListItems(view: MusicView, input: ListInput): ListItem[] {
    return view === 'playlist' ? createPlaylistItems(input) : createSourceItems(input);
}
