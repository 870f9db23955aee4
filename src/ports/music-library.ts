export interface MusicTrack {
    /** Unique across sources, and stable across launches and app updates. */
    id: string;
    source: 'library' | 'file' | 'beat';
    /** Opaque outside the adapters: tells the player where the audio is. Safe to store. */
    locator: string;
    title: string;
    artist: string | null;
    durationS: number | null;
    isProtected: boolean;
}

export interface MusicLibrary {
    /** Every song on the device, without ringtones or voice notes. Needs the permission. */
    listSongs(): Promise<MusicTrack[]>;
    listBeats(): MusicTrack[];
    /** Opens the system's file picker and copies the picks into the app. Empty if cancelled. */
    importFiles(): Promise<MusicTrack[]>;
    deleteImportedFile(track: MusicTrack): Promise<void>;
}
