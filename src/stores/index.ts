import type { Account, Achievement, ConfiguredServices } from '@rubato/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { MusicTrack } from '@/ports/music-library';
import type { PermissionState } from '@/ports/permissions';
import type { Profile } from '@/workout/profile';
import type { SendStatus } from '@/workout/send-status';
import type { Snapshot } from '@/workout/session';
import type { Workout } from '@/workout/workout';

/** Why loaded music is silent. It plays only when no reason is left. */
export type MusicPauseReason = 'workoutPaused' | 'call' | 'headphones' | 'mediaControls';

/** What screens read. Only services write it. */
export interface StoreStates {
    profile: Profile;
    /** Null until the first answer from the system. */
    permissions: { state: PermissionState | null };
    signal: { accuracyM: number | null };
    liveWorkout: { snapshot: Snapshot | null; hasWriteFailed: boolean };
    music: {
        /** Null means voice only. */
        track: MusicTrack | null;
        pauseReasons: MusicPauseReason[];
        /** Null unless "Hear it" is playing. */
        previewRate: number | null;
    };
    playlist: {
        /** Null until the library has been read. */
        songs: MusicTrack[] | null;
        importedTracks: MusicTrack[];
        /** Null until the user picks: the songs then play shuffled. */
        pickedTracks: MusicTrack[] | null;
    };
    /** Workouts are sorted newest first. */
    history: { workouts: Workout[]; achievements: Achievement[] };
    account: {
        /** Null while local-only. */
        account: Account | null;
        /** Null until the server has been asked. */
        services: ConfiguredServices | null;
        isHealthLinkExpired: boolean;
    };
    sync: {
        isOnline: boolean;
        pullStatus: 'idle' | 'running' | 'failed';
        /** These two cover the signed-in account's outbox items. */
        hasPendingItems: boolean;
        hasFailedItems: boolean;
    };
    /** Messages are sorted newest first. */
    feedback: { messages: { id: string; text: string; status: SendStatus }[] };
    toast: { message: string | null };
}

export type Stores = { [Name in keyof StoreStates]: StoreApi<StoreStates[Name]> };

function createStoreWith<State>(initialState: NoInfer<State>): StoreApi<State> {
    return createStore(() => initialState);
}

export function createStores(profile: Profile): Stores {
    return {
        profile: createStoreWith(profile),
        permissions: createStoreWith({ state: null }),
        signal: createStoreWith({ accuracyM: null }),
        liveWorkout: createStoreWith({ snapshot: null, hasWriteFailed: false }),
        music: createStoreWith({ track: null, pauseReasons: [], previewRate: null }),
        playlist: createStoreWith({ songs: null, importedTracks: [], pickedTracks: null }),
        history: createStoreWith({ workouts: [], achievements: [] }),
        account: createStoreWith({ account: null, services: null, isHealthLinkExpired: false }),
        sync: createStoreWith({
            isOnline: true,
            pullStatus: 'idle',
            hasPendingItems: false,
            hasFailedItems: false,
        }),
        feedback: createStoreWith({ messages: [] }),
        toast: createStoreWith({ message: null }),
    };
}
