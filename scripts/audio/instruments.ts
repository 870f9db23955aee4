export const SAMPLE_RATE_HZ = 22_050;

const ATTACK_S = 0.002;
const RELEASE_S = 0.02;

/** Samples `getAmplitude`, fading both ends so that the sound cannot click. */
function renderSound(durationS: number, getAmplitude: (timeS: number) => number): Float32Array {
    return Float32Array.from({ length: Math.round(durationS * SAMPLE_RATE_HZ) }, (_, index) => {
        const timeS = index / SAMPLE_RATE_HZ;
        return getAmplitude(timeS) * Math.min(1, timeS / ATTACK_S, (durationS - timeS) / RELEASE_S);
    });
}

function sampleSine(cycleCount: number): number {
    return Math.sin(2 * Math.PI * cycleCount);
}

function getFrequencyHz(midiNote: number): number {
    return 440 * 2 ** ((midiNote - 69) / 12);
}

/** A sawtooth whose harmonics each fall by `brightness`, like one behind a low-pass filter. */
function sampleSawtooth(frequencyHz: number, timeS: number, brightness: number): number {
    const harmonicCount = Math.min(12, Math.floor(SAMPLE_RATE_HZ / 2 / frequencyHz));
    let sum = 0;
    for (let harmonic = 1; harmonic <= harmonicCount; harmonic++) {
        sum +=
            (sampleSine(frequencyHz * harmonic * timeS) * brightness ** (harmonic - 1)) / harmonic;
    }
    return sum;
}

/** High-passed noise from a fixed seed, so that every run writes identical files. */
function createNoiseSource(): () => number {
    let state = 20_240_229;
    let previous = 0;
    return () => {
        state = (state * 48_271) % 2_147_483_647;
        const current = state / 2_147_483_647 - 0.5;
        const difference = current - previous;
        previous = current;
        return difference;
    };
}

export function renderKick(): Float32Array {
    // The phase of a sweep from 170 Hz down to 50 Hz.
    const getCycleCount = (timeS: number) => 50 * timeS + 3 * (1 - Math.exp(-40 * timeS));
    return renderSound(0.24, (timeS) => sampleSine(getCycleCount(timeS)) * Math.exp(-13 * timeS));
}

export function renderSnare(): Float32Array {
    const sampleNoise = createNoiseSource();
    return renderSound(
        0.18,
        (timeS) => (sampleNoise() + 0.5 * sampleSine(190 * timeS)) * Math.exp(-26 * timeS),
    );
}

export function renderHiHat(durationS: number): Float32Array {
    const sampleNoise = createNoiseSource();
    return renderSound(durationS, (timeS) => sampleNoise() * Math.exp((-4 * timeS) / durationS));
}

export function renderBassNote(midiNote: number, durationS: number): Float32Array {
    const frequencyHz = getFrequencyHz(midiNote);
    return renderSound(durationS, (timeS) =>
        sampleSawtooth(frequencyHz, timeS, 0.5 + 0.35 * Math.exp(-14 * timeS)),
    );
}

export function renderLeadNote(midiNote: number): Float32Array {
    const frequencyHz = getFrequencyHz(midiNote);
    return renderSound(
        0.6,
        (timeS) =>
            sampleSawtooth(frequencyHz, timeS, 0.7 * Math.exp(-5 * timeS)) * Math.exp(-6 * timeS),
    );
}

/** A chord that swells between kicks, which leaves each beat clear to step on. */
export function renderPad(midiNotes: number[], durationS: number, beatS: number): Float32Array {
    const frequenciesHz = midiNotes.map(getFrequencyHz);
    return renderSound(durationS, (timeS) => {
        const chord = frequenciesHz.reduce(
            (sum, frequencyHz) => sum + sampleSawtooth(frequencyHz, timeS, 0.5),
            0,
        );
        const swell = 0.25 + 0.75 * sampleSine(timeS / beatS / 2) ** 2;
        return (chord / frequenciesHz.length) * swell;
    });
}
