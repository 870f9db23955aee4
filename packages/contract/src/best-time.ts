import { splitTrackAtPauses, type RecordedPoint, type Track } from './track';

type Sample = Pick<RecordedPoint, 't' | 'distanceM'>;

/** The shortest duration among the windows of `lengthM` that end on a sample. */
function findShortestWindowMs(samples: Sample[], lengthM: number): number {
    let shortestMs = Infinity;
    let startIndex = 0;
    for (const end of samples) {
        const startM = end.distanceM - lengthM;
        if (startM < samples[0]!.distanceM) continue;
        while (samples[startIndex + 1]!.distanceM <= startM) startIndex += 1;
        const before = samples[startIndex]!;
        const after = samples[startIndex + 1]!;
        const fraction = (startM - before.distanceM) / (after.distanceM - before.distanceM);
        shortestMs = Math.min(shortestMs, end.t - before.t - fraction * (after.t - before.t));
    }
    return shortestMs;
}

function mirrorSamples(samples: Sample[]): Sample[] {
    return samples.map(({ t, distanceM }) => ({ t: -t, distanceM: -distanceM })).reverse();
}

/**
 * The fastest time over `lengthM`, or null if no stretch is that long. Auto-paused time counts,
 * and any other pause breaks the stretch.
 */
export function findBestTimeS(track: Track, lengthM: number): number | null {
    // The best window either ends on a point or starts on one; mirroring covers the second case.
    const durationsMs = splitTrackAtPauses(track)
        .flatMap((stretch) => [stretch, mirrorSamples(stretch)])
        .map((samples) => findShortestWindowMs(samples, lengthM));
    const bestMs = durationsMs.reduce((best, duration) => Math.min(best, duration), Infinity);
    return bestMs === Infinity ? null : bestMs / 1000;
}
