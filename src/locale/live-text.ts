import type { LockScreenContent } from '@/ports/lock-screen';
import {
    findAchievableSpeedMps,
    getPaceRatio,
    getProjectedTimeS,
    GRACE_PERIOD_S,
    ON_PACE_TOLERANCE_S,
} from '@/workout/pace';
import { getSegmentColor } from '@/workout/segments';
import type { Snapshot } from '@/workout/session';
import type { Units } from '@/workout/units';
import { t } from '.';
import { formatDuration, formatGap, formatPace } from './format';

export type Tone = LockScreenContent['tone'];

/** A state that matters more than the gap, if the workout is in one. */
function findSpecialState({ status, signal, distanceM, movingTimeS }: Snapshot) {
    if (status === 'finished' || status === 'paused') return status;
    if (signal !== 'ok') return signal;
    if (status === 'autoPaused') return status;
    return distanceM === 0 && movingTimeS < GRACE_PERIOD_S ? 'starting' : null;
}

/** "On pace", "54 s behind" or "1:02 ahead" */
export function formatGapHeadline(behindS: number): string {
    if (Math.abs(behindS) <= ON_PACE_TOLERANCE_S) return t('workout.onPace');
    return t(behindS > 0 ? 'workout.behind' : 'workout.ahead', { gap: formatGap(behindS) });
}

/** The one fact that leads both the workout screen and the lock screen. */
export function getHeadline(snapshot: Snapshot): { headline: string; tone: Tone } {
    const state = findSpecialState(snapshot);
    if (state) return { headline: t(`workout.states.${state}.headline`), tone: 'neutral' };

    const { behindS, goal, judged, movingTimeS } = snapshot;
    const headline = formatGapHeadline(behindS);
    if (behindS <= ON_PACE_TOLERANCE_S) return { headline, tone: 'onPace' };
    const isFarBehind =
        movingTimeS > GRACE_PERIOD_S && getSegmentColor(getPaceRatio(goal, judged)) === 'red';
    return { headline, tone: isFarBehind ? 'farBehind' : 'behind' };
}

/** The line under the headline: what to expect, or what to do about it. */
export function getAdvice(snapshot: Snapshot, units: Units): string {
    const { goal, judged, behindS, movingTimeS } = snapshot;
    const state = findSpecialState(snapshot);
    if (state === 'lost' && snapshot.status === 'autoPaused')
        return t('workout.states.autoPaused.headline');
    if (state && state !== 'starting') return t(`workout.states.${state}.detail`);
    if (movingTimeS < GRACE_PERIOD_S) {
        return t('workout.grace', {
            time: formatDuration(Math.ceil(GRACE_PERIOD_S - movingTimeS)),
        });
    }

    const neededMps = behindS > ON_PACE_TOLERANCE_S ? findAchievableSpeedMps(goal, judged) : null;
    if (neededMps)
        return t(`workout.neededPace.${goal.activity}`, {
            pace: formatPace(neededMps, goal.activity, units),
        });
    const projectedS = getProjectedTimeS(goal, judged);
    return projectedS
        ? t('workout.headingFor', { time: formatDuration(projectedS) })
        : t('workout.states.starting.headline');
}
