import { z } from 'zod';

export const ACTIVITIES = ['run', 'jog', 'walk', 'cycle'] as const;
export const activitySchema = z.enum(ACTIVITIES);
export type Activity = z.infer<typeof activitySchema>;

export const MIN_TARGET_DISTANCE_M = 100;
export const MAX_TARGET_DISTANCE_M = 200_000;
export const MIN_TARGET_TIME_S = 60;
export const MAX_TARGET_TIME_S = 24 * 3600;
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;

/** Movement faster than this is a positioning error, not exercise. */
export function getMaxSpeedMps(activity: Activity): number {
    return activity === 'cycle' ? 25 : 12;
}

export const goalSchema = z.object({
    activity: activitySchema,
    targetDistanceM: z.number().min(MIN_TARGET_DISTANCE_M).max(MAX_TARGET_DISTANCE_M),
    targetTimeS: z.number().min(MIN_TARGET_TIME_S).max(MAX_TARGET_TIME_S),
});
export type Goal = z.infer<typeof goalSchema>;

/** The fields of a finished workout that the phone and the cloud copy have in common. */
export const workoutSummarySchema = goalSchema.extend({
    id: z.uuid(),
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    /** Minutes east of UTC at the start, so that the local date survives travel. */
    utcOffsetMin: z.int().min(-720).max(840),
    movingTimeS: z.number().nonnegative(),
    distanceM: z.number().nonnegative().max(MAX_TARGET_DISTANCE_M),
    calories: z.number().nonnegative(),
    reachedTarget: z.boolean(),
    title: z.string().max(MAX_TITLE_LENGTH),
    notes: z.string().max(MAX_NOTES_LENGTH),
    countryCode: z.string().length(2).nullable(),
    /** Between two copies, the later edit of each text wins. */
    titleUpdatedAt: z.iso.datetime(),
    notesUpdatedAt: z.iso.datetime(),
});
export type WorkoutSummary = z.infer<typeof workoutSummarySchema>;

export type WorkoutStart = Pick<WorkoutSummary, 'startedAt' | 'utcOffsetMin'>;

/** The hour, 0 to 23, on the user's clock when the workout started. */
export function getLocalStartHour({ startedAt, utcOffsetMin }: WorkoutStart): number {
    return new Date(Date.parse(startedAt) + utcOffsetMin * 60_000).getUTCHours();
}
