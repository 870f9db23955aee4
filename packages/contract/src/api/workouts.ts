import { z } from 'zod';
import { ACHIEVEMENT_CODES, achievementSchema } from '../achievements';
import { encodedTrackSchema } from '../track-codec';
import { workoutSummarySchema } from '../workout';

export const WORKOUT_FORMAT_VERSION = 1;
/** Applies after gzip inflation. A 24-hour track at one point a second is about 3 MB. */
export const MAX_WORKOUT_BODY_BYTES = 8 * 1024 * 1024;
export const MAX_TRACK_CHUNK_COUNT = 5000;
export const MAX_TRACK_PAUSE_COUNT = 10_000;
export const WORKOUT_PAGE_SIZE = 100;

/** Checks the length first: `.max()` runs only after every item has been validated. */
function limitLength<Items extends z.ZodArray>(schema: Items, maxLength: number) {
    return z.preprocess((items, context) => {
        if (Array.isArray(items) && items.length > maxLength) {
            context.addIssue({
                code: 'too_big',
                origin: 'array',
                maximum: maxLength,
                inclusive: true,
            });
        }
        return items;
    }, schema.max(maxLength));
}

const boundedTrackSchema = z.object({
    chunks: limitLength(encodedTrackSchema.shape.chunks, MAX_TRACK_CHUNK_COUNT),
    pauses: limitLength(encodedTrackSchema.shape.pauses, MAX_TRACK_PAUSE_COUNT),
});

const boundedAchievementSchema = achievementSchema.extend({
    utcOffsetMin: workoutSummarySchema.shape.utcOffsetMin,
});

export const cloudWorkoutSchema = z.object({
    formatVersion: z.literal(WORKOUT_FORMAT_VERSION),
    summary: workoutSummarySchema,
    track: boundedTrackSchema,
});
export type CloudWorkout = z.infer<typeof cloudWorkoutSchema>;

export const workoutUploadSchema = cloudWorkoutSchema.extend({
    /** May be omitted from an edit. After the first upload only title and notes change. */
    track: boundedTrackSchema.optional(),
    /**
     * The account's achievements on this phone. The server derives them from uploads too, but never
     * sees a workout that was deleted before its upload.
     */
    achievements: limitLength(
        z.array(boundedAchievementSchema),
        ACHIEVEMENT_CODES.length,
    ).optional(),
});
export type WorkoutUpload = z.infer<typeof workoutUploadSchema>;

/** The cloud's current state of one workout: a page item, and the response to an upload. */
export const workoutChangeSchema = z.discriminatedUnion('state', [
    z.object({ state: z.literal('stored'), id: z.uuid(), summary: workoutSummarySchema }),
    z.object({ state: z.literal('deleted'), id: z.uuid() }),
]);
export type WorkoutChange = z.infer<typeof workoutChangeSchema>;

export const workoutPageQuerySchema = z.object({
    cursor: z
        .string()
        .regex(/^\d{1,9}$/, 'Must be the cursor of an earlier page')
        .optional(),
});

/** Holds no tracks: the phone calls `GET /workouts/:id` for each workout that it lacks. */
export const workoutPageSchema = z.object({
    changes: z.array(workoutChangeSchema),
    /** All of the account's achievements, on every page. */
    achievements: z.array(achievementSchema),
    /** Opaque, and valid for this account only. Send it back to get only later changes. */
    cursor: z.string(),
    hasMore: z.boolean(),
});
export type WorkoutPage = z.infer<typeof workoutPageSchema>;
