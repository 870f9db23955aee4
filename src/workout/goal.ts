import {
    MAX_TARGET_DISTANCE_M,
    MAX_TARGET_TIME_S,
    MIN_FOOT_PACE_S_PER_KM,
    MIN_TARGET_DISTANCE_M,
    MIN_TARGET_TIME_S,
    type Activity,
    type Goal,
} from '@rubato/contract';
import { STOP_SPEED_MPS } from './track/slow-interval';

export const DISTANCE_PRESETS = [
    { id: 'mile', distanceM: 1609.344 },
    { id: 'fiveKm', distanceM: 5000 },
    { id: 'tenKm', distanceM: 10_000 },
    { id: 'halfMarathon', distanceM: 21_097.5 },
    { id: 'marathon', distanceM: 42_195 },
] as const;
export type DistancePreset = (typeof DISTANCE_PRESETS)[number];

export const DEFAULT_GOALS: Record<Activity, Goal> = {
    run: { activity: 'run', targetDistanceM: 5000, targetTimeS: 1800 },
    jog: { activity: 'jog', targetDistanceM: 5000, targetTimeS: 2250 },
    walk: { activity: 'walk', targetDistanceM: 5000, targetTimeS: 3600 },
    cycle: { activity: 'cycle', targetDistanceM: 10_000, targetTimeS: 1800 },
};

const MIN_CYCLING_PACE_S_PER_KM = 60;

export type TargetTimeError = 'timeOutOfRange' | 'tooFast' | 'tooSlow';

export function findPreset(distanceM: number): DistancePreset | undefined {
    return DISTANCE_PRESETS.find((preset) => preset.distanceM === distanceM);
}

export function getTargetSpeedMps(goal: Goal): number {
    return goal.targetDistanceM / goal.targetTimeS;
}

export function isTargetDistanceInRange(distanceM: number): boolean {
    return distanceM >= MIN_TARGET_DISTANCE_M && distanceM <= MAX_TARGET_DISTANCE_M;
}

export function validateTargetTime(goal: Goal): TargetTimeError | null {
    const { activity, targetDistanceM, targetTimeS } = goal;
    if (targetTimeS < MIN_TARGET_TIME_S || targetTimeS > MAX_TARGET_TIME_S) return 'timeOutOfRange';
    const fastestSPerKm = activity === 'cycle' ? MIN_CYCLING_PACE_S_PER_KM : MIN_FOOT_PACE_S_PER_KM;
    if (targetTimeS * 1000 < fastestSPerKm * targetDistanceM) return 'tooFast';
    return getTargetSpeedMps(goal) < STOP_SPEED_MPS ? 'tooSlow' : null;
}
