import type { Goal } from '@rubato/contract';
import { clamp, roundTo } from '@/utils/math';
import { getPaceRatio, GRACE_PERIOD_S } from './pace';
import type { Profile } from './profile';
import type { Progress } from './progress';

const MAX_RATE_STEP = 0.05;
const MIN_STEP_SPACING_MS = 5000;

export interface RateState {
    rate: number;
    changedAtMs: number;
}

export const INITIAL_RATE_STATE: RateState = { rate: 1, changedAtMs: 0 };

export interface RateInput {
    goal: Goal;
    progress: Progress;
    recentPaceRatio: number;
    profile: Pick<Profile, 'slowdownEnabled' | 'minRate' | 'musicFollows'>;
    nowMs: number;
}

function getTargetRate({ goal, progress, recentPaceRatio, profile }: RateInput): number {
    if (progress.movingTimeS <= GRACE_PERIOD_S) return 1;
    const wholeRatio = getPaceRatio(goal, progress.judged);
    const ratio =
        profile.musicFollows === 'recent' ? Math.min(wholeRatio, recentPaceRatio) : wholeRatio;
    return clamp(roundTo(ratio, 2), profile.minRate, 1);
}

/** Moves the playback rate one step towards its target. Returns `state` itself if it stays. */
export function stepRate(state: RateState, input: RateInput): RateState {
    const { progress, profile, nowMs } = input;
    if (!profile.slowdownEnabled) return state.rate === 1 ? state : INITIAL_RATE_STATE;
    if (progress.status !== 'active' || nowMs - state.changedAtMs < MIN_STEP_SPACING_MS)
        return state;

    const target = getTargetRate(input);
    const rate = roundTo(clamp(target, state.rate - MAX_RATE_STEP, state.rate + MAX_RATE_STEP), 4);
    return rate === state.rate ? state : { rate, changedAtMs: nowMs };
}
