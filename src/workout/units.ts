import type { Activity } from '@rubato/contract';

export const UNITS = ['km', 'mi'] as const;
export type Units = (typeof UNITS)[number];
export const METERS_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };

export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export const KILOGRAMS_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

/** Slower than this, a pace is hours per unit and tells the user nothing. */
const MIN_PACE_SPEED_MPS = 0.2;

/** Cyclists think in speed; everyone else thinks in time per unit. */
export type Pace =
    { kind: 'speed'; unitsPerHour: number } | { kind: 'pace'; secondsPerUnit: number };

export function getPaceKind(activity: Activity): Pace['kind'] {
    return activity === 'cycle' ? 'speed' : 'pace';
}

/** Null when the speed is unknown or too low to express. */
export function convertToPace(
    speedMps: number | null,
    activity: Activity,
    units: Units,
): Pace | null {
    if (speedMps === null || !Number.isFinite(speedMps) || speedMps < MIN_PACE_SPEED_MPS)
        return null;
    return getPaceKind(activity) === 'speed'
        ? { kind: 'speed', unitsPerHour: (speedMps * 3600) / METERS_PER_UNIT[units] }
        : { kind: 'pace', secondsPerUnit: Math.round(METERS_PER_UNIT[units] / speedMps) };
}

export interface DurationParts {
    hours: number;
    minutes: number;
    seconds: number;
}

/** Rounds first, so that the seconds never read 60. */
export function splitDuration(durationS: number): DurationParts {
    const wholeS = Math.round(durationS);
    return {
        hours: Math.floor(wholeS / 3600),
        minutes: Math.floor(wholeS / 60) % 60,
        seconds: wholeS % 60,
    };
}
