import type { BeatName } from '../../src/device/beat-tempos';

/** Pitches are MIDI note numbers. A pattern is one bar of sixteenths, where `x` is a hit. */
export interface Score {
    /** One a bar, repeated to fill the loop. The bass plays the first note an octave lower. */
    chords: [root: number, ...others: number[]][];
    bassPattern: string;
    closedHiHatPattern: string;
    /** One row a bar, in eighths. 0 is a rest. */
    melody: number[][];
}

export const SCORES: Record<BeatName, Score> = {
    // C, G, Am, F
    walk: {
        chords: [
            [48, 60, 64, 67],
            [55, 59, 62, 67],
            [57, 60, 64, 69],
            [53, 60, 65, 69],
        ],
        bassPattern: '..x...x...x..x..',
        closedHiHatPattern: '.......x.......x',
        melody: [
            [76, 0, 0, 79, 0, 0, 76, 0],
            [74, 0, 0, 71, 0, 0, 67, 0],
            [72, 0, 0, 76, 0, 0, 72, 0],
            [69, 0, 0, 0, 0, 0, 72, 74],
            [76, 0, 0, 79, 0, 0, 84, 0],
            [83, 0, 0, 79, 0, 0, 74, 0],
            [76, 0, 0, 72, 0, 0, 69, 0],
            [72, 0, 0, 0, 0, 0, 0, 0],
        ],
    },
    // Em, C, G, D
    jog: {
        chords: [
            [52, 59, 64, 67],
            [48, 60, 64, 67],
            [55, 59, 62, 67],
            [50, 57, 62, 66],
        ],
        bassPattern: '..x...x...x...x.',
        closedHiHatPattern: '...x...x...x...x',
        melody: [
            [71, 0, 76, 0, 0, 79, 0, 76],
            [0, 0, 72, 0, 76, 0, 0, 0],
            [71, 0, 74, 0, 0, 79, 0, 74],
            [0, 0, 69, 0, 74, 0, 0, 0],
            [71, 0, 76, 0, 0, 79, 0, 81],
            [79, 0, 0, 76, 0, 0, 72, 0],
            [74, 0, 0, 71, 0, 0, 74, 0],
            [78, 0, 0, 74, 0, 0, 0, 0],
        ],
    },
    // Am, F, C, G
    run: {
        chords: [
            [57, 60, 64, 69],
            [53, 60, 65, 69],
            [48, 60, 64, 67],
            [55, 59, 62, 67],
        ],
        bassPattern: 'x.x.x.x.x.x.x.x.',
        closedHiHatPattern: '.x.x.x.x.x.x.x.x',
        melody: [
            [69, 0, 0, 72, 0, 0, 76, 0],
            [77, 0, 0, 76, 0, 0, 72, 0],
            [76, 0, 0, 72, 0, 0, 67, 0],
            [71, 0, 0, 74, 0, 0, 0, 0],
            [69, 0, 0, 76, 0, 0, 81, 0],
            [81, 0, 0, 79, 0, 0, 77, 0],
            [76, 0, 0, 79, 0, 0, 76, 0],
            [74, 0, 0, 0, 71, 0, 0, 0],
        ],
    },
};
