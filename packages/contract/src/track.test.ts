import { splitTrackAtPauses } from './track';

function splitTimes(times, pauses) {
    const stretches = splitTrackAtPauses({ points: times.map((t) => ({ t })), pauses });
    return stretches.map((stretch) => stretch.map(({ t }) => t));
}

test('returns no stretch for an empty track', () => {
    expect(splitTimes([], [])).toEqual([]);
});

test.each(['manual', 'interruption'])(
    'splits after the point at which a pause of kind %s starts',
    (kind) => {
        expect(splitTimes([0, 10, 20, 30], [{ kind, startMs: 10, endMs: 20 }])).toEqual([
            [0, 10],
            [20, 30],
        ]);
    },
);

test('does not split at an auto-pause', () => {
    expect(splitTimes([0, 10, 20], [{ kind: 'auto', startMs: 10, endMs: 20 }])).toEqual([
        [0, 10, 20],
    ]);
});

test('returns no empty stretch for leading, consecutive or trailing pauses', () => {
    const pauses = [1, 12, 15, 30].map((startMs) => ({
        kind: 'manual',
        startMs,
        endMs: startMs + 1,
    }));
    expect(splitTimes([10, 20], pauses)).toEqual([[10], [20]]);
});
