import { goalSchema, type Activity, type Goal } from '@rubato/contract';
import { z } from 'zod';
import type { MusicTrack } from '@/ports/music-library';
import type { KeyValueStore, StorageProvider } from '@/ports/storage';
import { profileSchema, type Profile } from '@/workout/profile';
import { readRecord, writeRecord } from './record';

const trackListSchema = z.array(
    z.object({
        id: z.string(),
        source: z.enum(['library', 'file', 'beat']),
        locator: z.string(),
        title: z.string(),
        artist: z.string().nullable(),
        durationS: z.number().nullable(),
        isProtected: z.boolean(),
    }),
);

export type TrackListName = 'pickedTracks' | 'importedTracks';

/** The profile, the last goal of each activity and the playlist. */
export class SettingsStorage {
    private readonly store: KeyValueStore;

    constructor(storage: StorageProvider) {
        this.store = storage.openStore('settings');
    }

    readProfile(): Profile | null {
        return readRecord(this.store, 'profile', profileSchema);
    }

    writeProfile(profile: Profile): void {
        writeRecord(this.store, 'profile', profile);
    }

    readGoal(activity: Activity): Goal | null {
        return readRecord(this.store, `goal.${activity}`, goalSchema);
    }

    writeGoal(goal: Goal): void {
        writeRecord(this.store, `goal.${goal.activity}`, goal);
    }

    readTrackList(name: TrackListName): MusicTrack[] | null {
        return readRecord(this.store, name, trackListSchema.nullable());
    }

    writeTrackList(name: TrackListName, tracks: MusicTrack[] | null): void {
        writeRecord(this.store, name, tracks);
    }
}
