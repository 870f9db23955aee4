import { median } from 'es-toolkit/math';
import { encodeWav } from '../../../scripts/audio/wav';

const SAMPLE_RATE_HZ = 22_050;
export const TONE_HZ = 440;
export const TONE_BPM = 120;

/** A minute of pulses at a known pitch and tempo, as a file for the file picker. */
export function createPulseFile() {
    const samples = Float32Array.from({ length: 60 * SAMPLE_RATE_HZ }, (_, index) => {
        const timeS = index / SAMPLE_RATE_HZ;
        const isOn = ((timeS * TONE_BPM) / 60) % 1 < 0.5;
        return isOn ? 0.5 * Math.sin(2 * Math.PI * TONE_HZ * timeS) : 0;
    });
    return { name: 'pulse.wav', mimeType: 'audio/wav', buffer: encodeWav(samples, SAMPLE_RATE_HZ) };
}

/** Must run before the page loads. */
export function exposeAudioElements(page) {
    return page.addInitScript(() => {
        window.audioElements = [];
        window.Audio = class extends window.Audio {
            constructor(source) {
                super(source);
                window.audioElements.push(this);
            }
        };
    });
}

export function getPlaybackRate(page) {
    return page.evaluate(
        () => window.audioElements.findLast((audio) => !audio.paused)?.playbackRate,
    );
}

function recordSound(page, durationS) {
    return page
        .evaluate(async (seconds) => {
            const [track] = window.audioElements
                .findLast((audio) => !audio.paused)
                .captureStream()
                .getAudioTracks();
            const reader = new window.MediaStreamTrackProcessor({
                track,
                maxBufferSize: 1000,
            }).readable.getReader();
            const samples = [];
            let sampleRateHz = Infinity;
            while (samples.length < seconds * sampleRateHz) {
                const { value: frame } = await reader.read();
                const channel = new Float32Array(frame.numberOfFrames);
                frame.copyTo(channel, { planeIndex: 0 });
                samples.push(...channel);
                sampleRateHz = frame.sampleRate;
                frame.close();
            }
            // One string crosses to Node far faster than an array of numbers.
            return JSON.stringify({ samples, sampleRateHz });
        }, durationS)
        .then(JSON.parse);
}

/** Measures the tempo and pitch of the pulses that the page is playing. */
export async function measurePulses(page) {
    const { samples, sampleRateHz } = await recordSound(page, 6);
    const risingTimesS = samples.flatMap((sample, index) =>
        sample > 0.03 && samples[index - 1] <= 0.03 ? index / sampleRateHz : [],
    );
    const periodsS = risingTimesS.slice(1).map((timeS, index) => timeS - risingTimesS[index]);
    const onsetTimesS = risingTimesS.slice(1).filter((_, index) => periodsS[index] > 0.1);
    return {
        tempoBpm: (60 * (onsetTimesS.length - 1)) / (onsetTimesS.at(-1) - onsetTimesS[0]),
        pitchHz: 1 / median(periodsS),
    };
}
