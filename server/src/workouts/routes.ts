import {
    cloudWorkoutSchema,
    MAX_WORKOUT_BODY_BYTES,
    workoutChangeSchema,
    workoutPageQuerySchema,
    workoutPageSchema,
    workoutSummarySchema,
    workoutUploadSchema,
} from '@rubato/contract';
import { defineRoute } from '../http/route';
import { getWorkout, getWorkoutPage } from './read-workouts';
import { deleteWorkout, saveWorkout } from './write-workouts';

const workoutParamsSchema = workoutSummarySchema.pick({ id: true });

export const workoutRoutes = [
    defineRoute({
        method: 'post',
        path: '/workouts',
        summary: 'Upload a workout or an edit; idempotent, and the later edit of each text wins',
        auth: 'required',
        body: workoutUploadSchema,
        maxBodyBytes: MAX_WORKOUT_BODY_BYTES,
        response: workoutChangeSchema,
        errors: ['trackRequired'],
        handle: ({ session, body }, { db }) => saveWorkout(db, session.userId, body),
    }),
    defineRoute({
        method: 'get',
        path: '/workouts',
        summary: 'List the changes after a cursor, and all achievements',
        auth: 'required',
        query: workoutPageQuerySchema,
        response: workoutPageSchema,
        handle: ({ session, query }, { db }) => getWorkoutPage(db, session.userId, query.cursor),
    }),
    defineRoute({
        method: 'get',
        path: '/workouts/:id',
        summary: 'Get a workout with its track',
        auth: 'required',
        params: workoutParamsSchema,
        response: cloudWorkoutSchema,
        errors: ['notFound'],
        handle: ({ session, params }, { db }) => getWorkout(db, session.userId, params.id),
    }),
    defineRoute({
        method: 'delete',
        path: '/workouts/:id',
        summary: 'Delete a workout, keeping its scores and achievements; idempotent',
        auth: 'required',
        params: workoutParamsSchema,
        handle: ({ session, params }, { db }) => deleteWorkout(db, session.userId, params.id),
    }),
];
