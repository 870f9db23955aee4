import {
    mergeEdits,
    WORKOUT_FORMAT_VERSION,
    type WorkoutChange,
    type WorkoutSummary,
    type WorkoutUpload,
} from '@rubato/contract';
import type { Knex } from 'knex';
import { runWithUserLock } from '../account/users';
import { sanitizeText } from '../database/text';
import { ApiError } from '../http/api-error';
import { awardAchievements, storeAchievements } from './achievements';
import { createChange } from './read-workouts';
import { compressTrack } from './track-compression';

/** Under the user lock revisions commit in order, so a cursor never skips a change. */
function selectNextRevision(trx: Knex.Transaction, userId: string): Knex.Raw {
    return trx.raw('(select coalesce(max(revision), 0) + 1 from workouts where user_id = ?)', [
        userId,
    ]);
}

function sanitizeSummary(summary: WorkoutSummary): WorkoutSummary {
    const { title, notes, countryCode } = summary;
    return {
        ...summary,
        title: sanitizeText(title),
        notes: sanitizeText(notes),
        countryCode: countryCode?.match(/^[a-z]{2}$/i) ? countryCode.toUpperCase() : null,
    };
}

async function insertWorkout(
    trx: Knex.Transaction,
    userId: string,
    { formatVersion, summary, track }: WorkoutUpload,
): Promise<WorkoutSummary> {
    if (!track)
        throw new ApiError('trackRequired', `Workout ${summary.id} is new, so track is required`);
    await trx('workouts').insert({
        user_id: userId,
        id: summary.id,
        revision: selectNextRevision(trx, userId),
        format_version: formatVersion,
        summary: JSON.stringify(summary),
        compressed_track: await compressTrack(track),
    });
    await awardAchievements(trx, userId, summary);
    return summary;
}

/** Returns the summary that is stored afterwards. A tombstone, null, stays one. */
async function applyEdit(
    trx: Knex.Transaction,
    userId: string,
    stored: WorkoutSummary | null,
    uploaded: WorkoutSummary,
): Promise<WorkoutSummary | null> {
    if (!stored) return null;
    const edited = mergeEdits(stored, uploaded);
    if (edited === stored) return stored;
    await trx('workouts')
        .where({ user_id: userId, id: stored.id })
        .update({ summary: JSON.stringify(edited), revision: selectNextRevision(trx, userId) });
    return edited;
}

export function saveWorkout(
    db: Knex,
    userId: string,
    upload: WorkoutUpload,
): Promise<WorkoutChange> {
    const summary = sanitizeSummary(upload.summary);
    return runWithUserLock(db, userId, async (trx) => {
        // The phone's own achievements go first, so that the cloud keeps the dates it shows.
        await storeAchievements(trx, userId, upload.achievements ?? []);
        const row = await trx('workouts')
            .where({ user_id: userId, id: summary.id })
            .first('summary');
        const current = row
            ? await applyEdit(trx, userId, row.summary, summary)
            : await insertWorkout(trx, userId, { ...upload, summary });
        return createChange({ id: summary.id, summary: current });
    });
}

/** Leaves a tombstone even for an unknown id, because its upload may still be in flight. */
export function deleteWorkout(db: Knex, userId: string, id: string): Promise<void> {
    return runWithUserLock(db, userId, async (trx) => {
        await trx('workouts')
            .insert({
                user_id: userId,
                id,
                revision: selectNextRevision(trx, userId),
                format_version: WORKOUT_FORMAT_VERSION,
                summary: null,
                compressed_track: null,
            })
            .onConflict(['user_id', 'id'])
            .merge()
            .whereNotNull('workouts.summary');
    });
}
