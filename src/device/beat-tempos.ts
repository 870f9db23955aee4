/** Read by the app and by the script that synthesises the audio files. */
export const BEAT_TEMPOS_BPM = { walk: 120, jog: 150, run: 170 } as const;
export const BARS_PER_LOOP = 8;

const BEATS_PER_BAR = 4;

export type BeatName = keyof typeof BEAT_TEMPOS_BPM;

export const BEAT_NAMES = Object.keys(BEAT_TEMPOS_BPM) as BeatName[];

export function getLoopDurationS(name: BeatName): number {
    return (BARS_PER_LOOP * BEATS_PER_BAR * 60) / BEAT_TEMPOS_BPM[name];
}
