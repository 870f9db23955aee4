import { WaveFile } from 'wavefile';

/** Encodes `samples`, each from -1 to 1, as a mono 16-bit PCM WAV file. */
export function encodeWav(samples: Float32Array, sampleRateHz: number): Buffer {
    const wave = new WaveFile();
    wave.fromScratch(
        1,
        sampleRateHz,
        '16',
        Int16Array.from(samples, (sample) => Math.round(sample * 32767)),
    );
    return Buffer.from(wave.toBuffer());
}
