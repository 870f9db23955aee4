import { MAX_TARGET_TIME_S, MIN_TARGET_TIME_S, type Activity, type Goal } from '@rubato/contract';
import { clamp, roundTo } from '@/utils/math';
import {
    findPreset,
    getTargetSpeedMps,
    validateTargetTime,
    type DistancePreset,
    type TargetTimeError,
} from '../goal';
import { METERS_PER_UNIT, splitDuration, UNITS, type DurationParts, type Units } from '../units';
import { parseDistance, type DistanceError } from './parse-distance';
import type { ParseResult } from './parse-quantity';

export type TimeFields = Record<keyof DurationParts, string>;

/** A goal as the user is entering it. */
export interface GoalDraft {
    activity: Activity;
    /** Null selects `customDistance`. */
    preset: DistancePreset | null;
    customDistance: string;
    time: TimeFields;
    /** The pace that a new distance keeps. Null once the user has set a time. */
    proposedSpeedMps: number | null;
}

export interface GoalEvaluation {
    /** Null unless the draft is valid. */
    goal: Goal | null;
    speedMps: number | null;
    distanceError: DistanceError | null;
    timeError: TargetTimeError | 'notWholeNumbers' | null;
}

function createTimeFields(timeS: number): TimeFields {
    const { hours, minutes, seconds } = splitDuration(timeS);
    return {
        hours: String(hours),
        minutes: String(minutes).padStart(2, '0'),
        seconds: String(seconds).padStart(2, '0'),
    };
}

/** An empty field is 0, and 90 minutes is an hour and a half. */
function parseTimeFields({ hours, minutes, seconds }: TimeFields): number | null {
    if (![hours, minutes, seconds].every((field) => /^\s*\d*\s*$/.test(field))) return null;
    return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

function getDraftDistance(draft: GoalDraft, units: Units): ParseResult<DistanceError> {
    if (draft.preset) return { value: draft.preset.distanceM, error: null };
    return parseDistance(draft.customDistance, units);
}

/** The simplest text that parses back to exactly `distanceM`. */
function formatCustomDistance(distanceM: number, units: Units): string {
    const formatIn = (unit: Units) => String(roundTo(distanceM / METERS_PER_UNIT[unit], 3));
    const candidates = [formatIn(units), ...UNITS.map((unit) => `${formatIn(unit)} ${unit}`)];
    return (
        candidates.find((text) => parseDistance(text, units).value === distanceM) ??
        `${distanceM} m`
    );
}

export function createGoalDraft(goal: Goal, units: Units): GoalDraft {
    const preset = findPreset(goal.targetDistanceM) ?? null;
    return {
        activity: goal.activity,
        preset,
        customDistance: preset ? '' : formatCustomDistance(goal.targetDistanceM, units),
        time: createTimeFields(goal.targetTimeS),
        proposedSpeedMps: getTargetSpeedMps(goal),
    };
}

export function setDraftDistance(
    draft: GoalDraft,
    change: Partial<Pick<GoalDraft, 'preset' | 'customDistance'>>,
    units: Units,
): GoalDraft {
    const changed = { ...draft, ...change };
    const distanceM = getDraftDistance(changed, units).value;
    if (distanceM === null || draft.proposedSpeedMps === null) return changed;
    return { ...changed, time: createTimeFields(distanceM / draft.proposedSpeedMps) };
}

export function setDraftTime(draft: GoalDraft, time: Partial<TimeFields>): GoalDraft {
    return { ...draft, time: { ...draft.time, ...time }, proposedSpeedMps: null };
}

function getTimeStepS(timeS: number): number {
    if (timeS < 20 * 60) return 15;
    return timeS < 3600 ? 30 : 60;
}

/** Moves to the next round time. */
export function stepDraftTime(draft: GoalDraft, direction: 1 | -1): GoalDraft {
    const timeS = (parseTimeFields(draft.time) ?? 0) + direction;
    const stepS = getTimeStepS(timeS);
    const roundToStep = direction === 1 ? Math.ceil : Math.floor;
    const steppedS = clamp(
        roundToStep(timeS / stepS) * stepS,
        MIN_TARGET_TIME_S,
        MAX_TARGET_TIME_S,
    );
    return setDraftTime(draft, createTimeFields(steppedS));
}

export function evaluateGoalDraft(draft: GoalDraft, units: Units): GoalEvaluation {
    const { value: targetDistanceM, error: distanceError } = getDraftDistance(draft, units);
    const targetTimeS = parseTimeFields(draft.time);
    if (targetDistanceM === null || targetTimeS === null) {
        const timeError = targetTimeS === null ? 'notWholeNumbers' : null;
        return { goal: null, speedMps: null, distanceError, timeError };
    }
    const goal = { activity: draft.activity, targetDistanceM, targetTimeS };
    const timeError = validateTargetTime(goal);
    return {
        goal: timeError ? null : goal,
        speedMps: getTargetSpeedMps(goal),
        distanceError,
        timeError,
    };
}
