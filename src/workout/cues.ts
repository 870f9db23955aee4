import type { Goal } from '@rubato/contract';
import { GRACE_PERIOD_S, ON_PACE_TOLERANCE_S } from './pace';
import type { Profile } from './profile';
import type { Progress } from './progress';
import { METERS_PER_UNIT } from './units';

const BEHIND_ALERT_S = 10;
const MIN_ALERT_SPACING_MS = 60_000;
/** Keeps rounding error from delaying a milestone to the next fix. */
const DISTANCE_TOLERANCE_M = 0.05;

/** When to speak. What to say is in `locale/cue-text.ts`. */
export type Cue =
    | 'started'
    | 'paused'
    | 'autoPaused'
    | 'resumed'
    | 'signalLost'
    | 'signalBack'
    | 'locationBlocked'
    | 'idleReminder'
    | 'interval'
    | 'halfway'
    | 'behind'
    | 'backOnPace'
    | 'result';

/** The marks never fall, so nothing is repeated when auto-pause takes time back. */
export interface CueState {
    passedDistanceM: number;
    passedTimeS: number;
    isBehindAnnounced: boolean;
    behindAnnouncedAtMs: number;
}

export const INITIAL_CUE_STATE: CueState = {
    passedDistanceM: 0,
    passedTimeS: 0,
    isBehindAnnounced: false,
    behindAnnouncedAtMs: 0,
};

export interface CueInput {
    goal: Goal;
    progress: Progress;
    profile: Profile;
    nowMs: number;
}

/** The highest multiple of `interval` in (from, to], if there is one. */
function findLastMultiple(from: number, to: number, interval: number): number | null {
    const multiple = Math.floor(to / interval) * interval;
    return multiple > from ? multiple : null;
}

function findMilestoneCues(before: CueState, after: CueState, { goal, profile }: CueInput): Cue[] {
    const halfwayM = goal.targetDistanceM / 2;
    const isHalfway = before.passedDistanceM < halfwayM && halfwayM <= after.passedDistanceM;
    const halfwayCues: Cue[] = isHalfway ? ['halfway'] : [];

    if (profile.cueIntervalType === 'time') {
        const markS = findLastMultiple(
            before.passedTimeS,
            after.passedTimeS,
            profile.cueIntervalValue * 60,
        );
        return markS === null ? halfwayCues : [...halfwayCues, 'interval'];
    }
    const intervalM = profile.cueIntervalValue * METERS_PER_UNIT[profile.units];
    const markM = findLastMultiple(before.passedDistanceM, after.passedDistanceM, intervalM);
    if (markM === null) return halfwayCues;
    // A late batch can pass several milestones, of which only the newest is announced.
    return markM > halfwayM ? ['interval'] : [...halfwayCues, 'interval'];
}

function findPaceAlert(state: CueState, { progress, profile, nowMs }: CueInput): Cue | null {
    if (!profile.paceAlertsEnabled || progress.movingTimeS <= GRACE_PERIOD_S) return null;
    if (state.isBehindAnnounced)
        return progress.behindS < ON_PACE_TOLERANCE_S ? 'backOnPace' : null;
    // The gap that builds up at a stop disappears when auto-pause takes the time back.
    if (progress.mayBeStopped && profile.autoPause) return null;
    const isSpaced = nowMs - state.behindAnnouncedAtMs >= MIN_ALERT_SPACING_MS;
    return progress.behindS > BEHIND_ALERT_S && isSpaced ? 'behind' : null;
}

/** The milestone and pace cues that are due, and the state that keeps them from repeating. */
export function findProgressCues(
    before: CueState,
    input: CueInput,
): { cues: Cue[]; state: CueState } {
    const { progress, nowMs } = input;
    if (progress.status !== 'active') return { cues: [], state: before };

    const alert = findPaceAlert(before, input);
    const state: CueState = {
        passedDistanceM: Math.max(
            before.passedDistanceM,
            progress.distanceM + DISTANCE_TOLERANCE_M,
        ),
        passedTimeS: Math.max(before.passedTimeS, progress.movingTimeS),
        isBehindAnnounced: alert ? alert === 'behind' : before.isBehindAnnounced,
        behindAnnouncedAtMs: alert === 'behind' ? nowMs : before.behindAnnouncedAtMs,
    };
    const cues = findMilestoneCues(before, state, input);
    return { cues: alert ? [...cues, alert] : cues, state };
}
