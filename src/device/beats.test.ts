import { readFileSync } from 'node:fs';
import path from 'node:path';
import { getBeatSource, listBeats } from './beats';

const WAV_HEADER_BYTES = 44;
const SAMPLE_RATE_OFFSET = 24;
const FULL_SCALE = 32_768;

function readWav({ locator }) {
    const file = readFileSync(path.join(__dirname, `../../assets/audio/beat-${locator}.wav`));
    return {
        sampleRateHz: file.readUInt32LE(SAMPLE_RATE_OFFSET),
        samples: new Int16Array(Uint8Array.from(file).buffer, WAV_HEADER_BYTES),
    };
}

describe.each(listBeats())('$title', (beat) => {
    test('has a file as long as its listed duration', () => {
        const { samples, sampleRateHz } = readWav(beat);
        expect(samples.length / sampleRateHz).toBeCloseTo(beat.durationS, 3);
    });

    test('joins its end to its start without a click', () => {
        const { samples } = readWav(beat);
        expect(Math.abs(samples.at(-1) - samples[0]) / FULL_SCALE).toBeLessThan(0.05);
    });
});

test('rejects the locator of a beat that does not exist', () => {
    expect(() => getBeatSource({ locator: 'waltz' })).toThrow('"waltz"');
});
