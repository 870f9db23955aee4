import type { Goal, RecordedPoint, Track } from '@rubato/contract';
import { getDefaultTitle } from '@/locale/workout-text';
import { CalorieCounter } from '@/workout/calories';
import type { Position } from '@/workout/geo';
import { DEFAULT_GOALS, getTargetSpeedMps } from '@/workout/goal';
import { workoutSchema, type Workout } from '@/workout/workout';
import type { RouteName } from './simulator/routes';
import { LONDON, SimulatedRunner } from './simulator/runner';

const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
const WEIGHT_KG = 70;

export interface Place {
    position: Position;
    countryCode: string;
    /** Standard time, all year. */
    utcOffsetMin: number;
}

export const PLACES = {
    London: { position: LONDON, countryCode: 'GB', utcOffsetMin: 0 },
    Paris: { position: { lat: 48.8625, lng: 2.2492 }, countryCode: 'FR', utcOffsetMin: 60 },
    'New York': {
        position: { lat: 40.7812, lng: -73.9665 },
        countryCode: 'US',
        utcOffsetMin: -300,
    },
    Delhi: { position: { lat: 28.5931, lng: 77.2197 }, countryCode: 'IN', utcOffsetMin: 330 },
    Tokyo: { position: { lat: 35.6717, lng: 139.6949 }, countryCode: 'JP', utcOffsetMin: 540 },
} satisfies Record<string, Place>;

interface SamplePlan {
    goal: Goal;
    /** The mean speed over the target speed. */
    paceRatio?: number;
    /** How far the speed swings about its mean, as a fraction of it. */
    paceVariation?: number;
    /** Less than the target distance ends the workout early. */
    distanceM?: number;
    route?: RouteName;
    place?: Place;
    title?: string;
    notes?: string;
}

export interface SampleWorkout {
    workout: Workout;
    track: Track;
}

const TEN_KM_RUN: Goal = { activity: 'run', targetDistanceM: 10_000, targetTimeS: 3600 };
const LONG_RIDE: Goal = { activity: 'cycle', targetDistanceM: 42_195, targetTimeS: 6600 };

/** Oldest first. They earn Early Bird and Night Owl, and leave the other two within reach. */
const HISTORY_PLANS: (SamplePlan & { daysAgo: number; localHour: number })[] = [
    { daysAgo: 19, localHour: 18.2, goal: DEFAULT_GOALS.run, paceRatio: 0.9, paceVariation: 0.16 },
    { daysAgo: 16, localHour: 12.6, goal: DEFAULT_GOALS.walk, distanceM: 3240, route: 'winding' },
    { daysAgo: 13, localHour: 9.1, goal: LONG_RIDE, paceRatio: 1.04, route: 'winding' },
    {
        daysAgo: 9,
        localHour: 6.4,
        goal: DEFAULT_GOALS.jog,
        place: PLACES.Paris,
        title: 'Bois de Boulogne',
    },
    { daysAgo: 6, localHour: 22.25, goal: DEFAULT_GOALS.run, paceVariation: 0.03, route: 'track' },
    {
        daysAgo: 3,
        localHour: 17.75,
        goal: TEN_KM_RUN,
        paceRatio: 0.96,
        notes: 'Went out too fast, and paid for it on the hill.',
    },
    { daysAgo: 1, localHour: 7.7, goal: DEFAULT_GOALS.run, paceVariation: 0.24 },
];

function simulatePoints(plan: SamplePlan, startMs: number): RecordedPoint[] {
    const { goal, paceRatio = 1.01, paceVariation = 0.1, distanceM = goal.targetDistanceM } = plan;
    const runner = new SimulatedRunner({
        seed: Math.round(distanceM * paceRatio),
        route: plan.route ?? 'blocks',
        noise: 'openSky',
        origin: plan.place?.position,
    });
    const meanSpeedMps = paceRatio * getTargetSpeedMps(goal);
    const variationPeriodS = distanceM / meanSpeedMps / 2;
    const createPoint = (timeS: number): RecordedPoint => {
        const fix = runner.getFix(startMs + timeS * 1000);
        const pointDistanceM = Math.min(distanceM, runner.trueDistanceM);
        return { ...fix, accuracyM: fix.accuracyM!, distanceM: pointDistanceM };
    };

    const points = [createPoint(0)];
    for (let timeS = 1; runner.trueDistanceM < distanceM; timeS += 1) {
        const variation = paceVariation * Math.sin((2 * Math.PI * timeS) / variationPeriodS);
        runner.advanceOneSecond(meanSpeedMps * (1 + variation));
        points.push(createPoint(timeS));
    }
    return points;
}

/** A finished workout with one point a second, ready for `history.addWorkout`. */
export function createSampleWorkout(id: string, startMs: number, plan: SamplePlan): SampleWorkout {
    const { goal, place = PLACES.London } = plan;
    const points = simulatePoints(plan, startMs);
    const { t: endMs, distanceM } = points.at(-1)!;
    const movingTimeS = (endMs - startMs) / 1000;
    const calorieCounter = new CalorieCounter(goal.activity, 0);
    points.forEach((point, timeS) =>
        calorieCounter.addPoint({ distanceM: point.distanceM, movingTimeS: timeS }),
    );

    const start = { startedAt: new Date(startMs).toISOString(), utcOffsetMin: place.utcOffsetMin };
    const endedAt = new Date(endMs).toISOString();
    const workout = workoutSchema.parse({
        id,
        userId: null,
        status: 'finished',
        ...goal,
        ...start,
        endedAt,
        titleUpdatedAt: endedAt,
        notesUpdatedAt: endedAt,
        movingTimeS,
        distanceM,
        calories: calorieCounter.getCalories(WEIGHT_KG, movingTimeS),
        reachedTarget: distanceM >= goal.targetDistanceM,
        title: plan.title ?? getDefaultTitle(goal.activity, start),
        notes: plan.notes ?? '',
        countryCode: place.countryCode,
    });
    return { workout, track: { points, pauses: [] } };
}

/** Workouts from the three weeks before `nowMs`, oldest first. */
export function createSampleHistory(nowMs: number, createId: () => string): SampleWorkout[] {
    const midnightMs = nowMs - (nowMs % DAY_MS);
    return HISTORY_PLANS.map(({ daysAgo, localHour, ...plan }) => {
        const utcHour = localHour - (plan.place?.utcOffsetMin ?? 0) / 60;
        const startMs = midnightMs - daysAgo * DAY_MS + Math.round(utcHour * HOUR_MS);
        return createSampleWorkout(createId(), startMs, plan);
    });
}
