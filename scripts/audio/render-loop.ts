import { BARS_PER_LOOP } from '../../src/device/beat-tempos';
import {
    renderBassNote,
    renderHiHat,
    renderKick,
    renderLeadNote,
    renderPad,
    renderSnare,
    SAMPLE_RATE_HZ,
} from './instruments';
import type { Score } from './scores';

const STEPS_PER_BAR = 16;
const KICK_PATTERN = 'x...x...x...x...';
const SNARE_PATTERN = '....x.......x...';
const OPEN_HI_HAT_PATTERN = '..x...x...x...x.';
const ECHO_DELAY_STEPS = 3;
const PEAK_AMPLITUDE = 0.89;

export function renderLoop(score: Score, durationS: number): Float32Array {
    const mix = new Float32Array(Math.round(durationS * SAMPLE_RATE_HZ));
    const stepS = durationS / (BARS_PER_LOOP * STEPS_PER_BAR);

    function addSound(sound: Float32Array, stepIndex: number, gain: number): void {
        const startIndex = Math.round(stepIndex * stepS * SAMPLE_RATE_HZ);
        sound.forEach((sample, offset) => {
            // A tail that passes the end continues at the start, so the repeat has no seam.
            const index = (startIndex + offset) % mix.length;
            mix[index] = mix[index]! + sample * gain;
        });
    }

    function addPattern(sound: Float32Array, pattern: string, firstStep: number, gain: number) {
        [...pattern].forEach((symbol, step) => {
            if (symbol === 'x') addSound(sound, firstStep + step, gain);
        });
    }

    for (let barIndex = 0; barIndex < BARS_PER_LOOP; barIndex++) {
        const firstStep = barIndex * STEPS_PER_BAR;
        const chord = score.chords[barIndex % score.chords.length]!;
        addPattern(renderKick(), KICK_PATTERN, firstStep, 1);
        addPattern(renderSnare(), SNARE_PATTERN, firstStep, 0.3);
        addPattern(renderHiHat(0.12), OPEN_HI_HAT_PATTERN, firstStep, 0.16);
        addPattern(renderHiHat(0.04), score.closedHiHatPattern, firstStep, 0.09);
        addPattern(renderBassNote(chord[0] - 12, 1.7 * stepS), score.bassPattern, firstStep, 0.28);
        addSound(renderPad(chord, STEPS_PER_BAR * stepS, 4 * stepS), firstStep, 0.24);
        score.melody[barIndex]?.forEach((midiNote, eighthIndex) => {
            if (midiNote === 0) return;
            const note = renderLeadNote(midiNote);
            addSound(note, firstStep + 2 * eighthIndex, 0.26);
            addSound(note, firstStep + 2 * eighthIndex + ECHO_DELAY_STEPS, 0.07);
        });
    }

    const saturatedMix = mix.map(Math.tanh);
    const peak = saturatedMix.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
    return saturatedMix.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
}
