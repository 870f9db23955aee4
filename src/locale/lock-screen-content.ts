import type { LockScreenContent } from '@/ports/lock-screen';
import type { Snapshot } from '@/workout/session';
import { convertToPace, type Units } from '@/workout/units';
import { t } from '.';
import { formatDistanceOfTarget, formatDuration, formatPace } from './format';
import { getHeadline } from './live-text';

export function createLockScreenContent(snapshot: Snapshot, units: Units): LockScreenContent {
    const { goal, distanceM, movingTimeS, speedMps, status } = snapshot;
    const distanceText = formatDistanceOfTarget(distanceM, goal, units);
    const timeText = formatDuration(Math.floor(movingTimeS));
    const hasPace = convertToPace(speedMps, goal.activity, units) !== null;
    const paceText = hasPace ? formatPace(speedMps, goal.activity, units) : '';
    return {
        caption: t('workout.lockScreenCaption', {
            activity: t(`common.activities.${goal.activity}`),
        }),
        ...getHeadline(snapshot),
        progress: distanceM / goal.targetDistanceM,
        distanceText,
        timeText,
        paceText,
        body: [distanceText, timeText, paceText].filter(Boolean).join(' · '),
        movingTimeS,
        isClockRunning: status === 'active',
        command: status === 'paused' ? 'resume' : 'pause',
    };
}
