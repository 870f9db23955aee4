import fc from 'fast-check';
import { getAdvice } from '@/locale/live-text';
import { replayRecording } from '../../dev/replay/replay-recording';
import { createRandom } from '../../dev/simulator/random';
import { addEvents, createRows, listEvents, removeRowsBetween } from '../support/recordings';

const timeArbitrary = fc.integer({ min: 1, max: 500 });

const scenarioArbitrary = fc.record({
    legs: fc.array(
        fc.tuple(fc.constantFrom(0, 0.3, 1, 2, 3, 5), fc.integer({ min: 3, max: 150 })),
        { minLength: 2, maxLength: 8 },
    ),
    simulation: fc.record({
        seed: fc.integer({ min: 1, max: 10_000 }),
        route: fc.constantFrom('blocks', 'winding', 'track'),
        noise: fc.constantFrom('none', 'openSky', 'city', 'indoors'),
        fixIntervalS: fc.constantFrom(1, 1, 5),
        hasSpeed: fc.boolean(),
    }),
    events: fc.array(fc.tuple(timeArbitrary, fc.constantFrom('pause', 'resume', 'resume')), {
        maxLength: 8,
    }),
    gap: fc.tuple(timeArbitrary, fc.integer({ min: 0, max: 90 })),
    goal: fc.record({
        activity: fc.constantFrom('run', 'walk', 'cycle'),
        targetDistanceM: fc.constantFrom(1000, 5000),
        targetTimeS: fc.constantFrom(1200, 1800),
    }),
    profile: fc.record({
        minRate: fc.constantFrom(0.5, 0.75, 0.9),
        musicFollows: fc.constantFrom('whole', 'recent'),
        autoPause: fc.boolean(),
        units: fc.constantFrom('km', 'mi'),
        cueIntervalType: fc.constantFrom('distance', 'time'),
        cueIntervalValue: fc.constant(0.5),
    }),
});

function createScenarioRows({ legs, simulation, events, gap: [gapStartS, gapS] }) {
    return removeRowsBetween(
        addEvents(createRows(legs, simulation), Object.fromEntries(events)),
        gapStartS,
        gapStartS + gapS,
    );
}

async function replayScenario(scenario, rows = createScenarioRows(scenario)) {
    const snapshots = [];
    const { goal, profile } = scenario;
    const result = await replayRecording(rows, {
        goal,
        profile,
        onSnapshot: (snapshot, timeS) => snapshots.push({ ...snapshot, timeS }),
    });
    return { ...result, snapshots, scenario };
}

function listPairs(items) {
    return items.slice(1).map((item, index) => [items[index], item]);
}

const runs = [];
beforeAll(async () => {
    for (const scenario of fc.sample(scenarioArbitrary, {
        seed: 2027,
        numRuns: 150,
        unbiased: true,
    })) {
        runs.push(await replayScenario(scenario));
    }
});

const findScenarios = (isViolation) =>
    runs.filter(isViolation).map((run) => JSON.stringify(run.scenario));

test('the rate stays between its minimum and 1', () => {
    expect(
        findScenarios(({ snapshots, scenario }) =>
            snapshots.some(({ rate }) => !(rate >= scenario.profile.minRate && rate <= 1)),
        ),
    ).toEqual([]);
});

test('the rate moves by at most 0.05, at least 5 s apart', () => {
    expect(
        findScenarios((run) =>
            listPairs(listEvents(run, 'rate')).some(
                ([a, b]) => Math.abs(b.value - a.value) > 0.0501 || b.t - a.t < 5,
            ),
        ),
    ).toEqual([]);
});

test('distance never falls', () => {
    expect(
        findScenarios(({ snapshots }) =>
            listPairs(snapshots).some(([a, b]) => !(b.distanceM >= a.distanceM)),
        ),
    ).toEqual([]);
});

test('time falls only when auto-pause begins, or back to an interpolated finish', () => {
    expect(
        findScenarios(({ snapshots }) =>
            listPairs(snapshots).some(
                ([a, b]) =>
                    !(b.movingTimeS >= a.movingTimeS) &&
                    b.distanceM < b.goal.targetDistanceM &&
                    !(a.status === 'active' && b.status === 'autoPaused'),
            ),
        ),
    ).toEqual([]);
});

test('stored points and pauses are in order', () => {
    expect(
        findScenarios(
            ({ track }) =>
                listPairs(track.points).some(([a, b]) => b.t <= a.t || b.distanceM < a.distanceM) ||
                listPairs(track.pauses).some(([a, b]) => b.startMs < a.endMs),
        ),
    ).toEqual([]);
});

test('no spoken or shown text holds a broken number', () => {
    const texts = runs.flatMap(({ events, snapshots, scenario }) => [
        ...events.map(({ value }) => String(value)),
        ...snapshots
            .filter(({ timeS }) => timeS % 7 === 0)
            .map((snapshot) => getAdvice(snapshot, scenario.profile.units)),
    ]);
    expect(texts.filter((text) => /NaN|Infinity|undefined|null|:60|-\d|\{\{/.test(text))).toEqual(
        [],
    );
});

test('batching and delay change neither the final distance nor the time', async () => {
    for (const { scenario, workout } of runs) {
        const random = createRandom(scenario.simulation.seed);
        let arrivalS = 0;
        const delayedRows = createScenarioRows(scenario).map((row) => {
            if (row.timeS > arrivalS || random.drawUniform(0, 1) < 0.1) {
                arrivalS = Math.max(arrivalS, row.timeS + Math.floor(random.drawUniform(0, 45)));
            }
            return { ...row, arrivalS };
        });
        const delayed = await replayScenario(scenario, delayedRows);
        const { distanceM, movingTimeS } = workout;
        expect({ scenario, ...delayed.workout }).toMatchObject({
            scenario,
            distanceM: expect.closeTo(distanceM, 6),
            movingTimeS,
        });
    }
});

test('recent pace never plays faster than the default would, once a step is allowed', async () => {
    for (const { scenario, snapshots } of runs.filter(
        (run) => run.scenario.profile.musicFollows === 'recent',
    )) {
        const whole = await replayScenario({
            ...scenario,
            profile: { ...scenario.profile, musicFollows: 'whole' },
        });
        const wholeRates = new Map(whole.snapshots.map(({ timeS, rate }) => [timeS, rate]));
        const recentRates = new Map(snapshots.map(({ timeS, rate }) => [timeS, rate]));
        expect(
            [...recentRates].filter(([timeS, rate]) =>
                [0, 1, 2, 3, 4].every((agoS) => rate > wholeRates.get(timeS - agoS)),
            ),
        ).toEqual([]);
    }
});
