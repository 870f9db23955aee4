import type { Cue } from '@/workout/cues';
import { getMarginS, ON_PACE_TOLERANCE_S } from '@/workout/pace';
import { ANNOUNCE_FIELDS, type AnnounceField, type Profile } from '@/workout/profile';
import type { Snapshot } from '@/workout/session';
import { convertToPace, METERS_PER_UNIT, splitDuration, type Units } from '@/workout/units';
import { t } from '.';
import { spellDecimal } from './en/spell-number';

function spellDuration(durationS: number): string {
    const parts = splitDuration(durationS);
    const spoken = (['hours', 'minutes', 'seconds'] as const)
        .filter((unit) => parts[unit] > 0)
        .map((unit) => t(`voice.${unit}`, { count: parts[unit] }));
    return spoken.join(' ') || t('voice.seconds', { count: 0 });
}

function spellDistance(distanceM: number, units: Units): string {
    const count = Math.round((distanceM / METERS_PER_UNIT[units]) * 100) / 100;
    return t(`voice.${units}`, { count, number: spellDecimal(count) });
}

function describeGap(behindS: number): string {
    if (Math.abs(behindS) <= ON_PACE_TOLERANCE_S) return t('voice.onPace');
    return t(behindS > 0 ? 'voice.behind' : 'voice.ahead', {
        duration: spellDuration(Math.abs(behindS)),
    });
}

function describePace({ speedMps, goal }: Snapshot, units: Units): string {
    const pace = convertToPace(speedMps, goal.activity, units);
    if (!pace) return '';
    return pace.kind === 'pace'
        ? t(`voice.pace.${units}`, { duration: spellDuration(pace.secondsPerUnit) })
        : t(`voice.speed.${units}`, { speed: spellDecimal(Math.round(pace.unitsPerHour)) });
}

function describeProgress(snapshot: Snapshot, { announceFields, units }: Profile): string {
    const sentences: Record<AnnounceField, string> = {
        distance: t('voice.distance', { distance: spellDistance(snapshot.distanceM, units) }),
        time: t('voice.time', { duration: spellDuration(Math.floor(snapshot.movingTimeS)) }),
        pace: describePace(snapshot, units),
        gap: describeGap(snapshot.behindS),
    };
    return ANNOUNCE_FIELDS.filter((field) => announceFields.includes(field) && sentences[field])
        .map((field) => sentences[field])
        .join(' ');
}

function describeResult({ distanceM, movingTimeS, goal }: Snapshot, units: Units): string {
    const totals = t('voice.finished', {
        distance: spellDistance(distanceM, units),
        duration: spellDuration(movingTimeS),
    });
    if (distanceM < goal.targetDistanceM) return totals;
    const marginS = getMarginS(goal, movingTimeS);
    if (marginS === 0) return `${totals} ${t('voice.exactGoal')}`;
    const duration = spellDuration(Math.abs(marginS));
    return `${totals} ${t(marginS > 0 ? 'voice.insideGoal' : 'voice.overGoal', { duration })}`;
}

/** What to say for a cue. Empty if the user announces no fields. */
export function getCueText(cue: Cue, snapshot: Snapshot, profile: Profile): string {
    if (cue === 'interval') return describeProgress(snapshot, profile);
    if (cue === 'result') return describeResult(snapshot, profile.units);
    if (cue === 'behind') return describeGap(snapshot.behindS);
    return t(`voice.${cue}`);
}
