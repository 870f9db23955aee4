import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { BEAT_NAMES, getLoopDurationS } from '../src/device/beat-tempos';
import { SAMPLE_RATE_HZ } from './audio/instruments';
import { renderLoop } from './audio/render-loop';
import { SCORES } from './audio/scores';
import { encodeWav } from './audio/wav';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/audio');
const SILENCE_DURATION_S = 5;
const SILENCE_SAMPLE_RATE_HZ = 8000;

function writeWav(fileName: string, samples: Float32Array, sampleRateHz: number): void {
    const file = encodeWav(samples, sampleRateHz);
    writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), file);
    console.log(`${fileName}: ${Math.round(file.length / 1000)} kB`);
}

for (const name of BEAT_NAMES) {
    writeWav(`beat-${name}.wav`, renderLoop(SCORES[name], getLoopDurationS(name)), SAMPLE_RATE_HZ);
}
writeWav(
    'silence.wav',
    new Float32Array(SILENCE_DURATION_S * SILENCE_SAMPLE_RATE_HZ),
    SILENCE_SAMPLE_RATE_HZ,
);
