import { WORKOUT_PAGE_SIZE } from '@rubato/contract';
import { randomUUID } from 'node:crypto';
import { createUpload } from '../../../dev/server/testing/fixtures';
import { expectBackendError } from './expect-error';

function createEdit({ formatVersion, summary }, offsetMs) {
    const titleUpdatedAt = new Date(Date.parse(summary.titleUpdatedAt) + offsetMs).toISOString();
    return { formatVersion, summary: { ...summary, title: 'Edited', titleUpdatedAt } };
}

export function defineWorkoutTests(subject) {
    describe('workouts', () => {
        const upload = createUpload();
        const { id } = upload.summary;
        let session;

        beforeEach(async () => void (session = await subject.signIn()));

        test('keeps one copy of a repeated upload', async () => {
            const expected = { state: 'stored', id, summary: upload.summary };
            await session.uploadWorkout(upload);
            expect(await session.uploadWorkout(upload)).toEqual(expected);
            expect((await session.fetchChanges()).changes).toEqual([expected]);
            expect(await session.fetchWorkout(id)).toEqual(upload);
        });

        test.each([
            [1, 'Edited'],
            [0, 'Lunch run'],
        ])('answers an edit %i ms later with the title %s', async (offsetMs, expected) => {
            await session.uploadWorkout(upload);
            const change = await session.uploadWorkout(createEdit(upload, offsetMs));
            expect(change.summary.title).toBe(expected);
        });

        test('requires the track of a new workout', () =>
            expectBackendError(session.uploadWorkout(createEdit(upload, 1)), 'trackRequired'));

        test('ignores an upload that arrives after its deletion', async () => {
            await session.deleteWorkout(id);
            expect(await session.uploadWorkout(upload)).toEqual({ state: 'deleted', id });
            await expectBackendError(session.fetchWorkout(id), 'notFound');
        });

        test('lets no other account read, overwrite or delete a workout', async () => {
            await session.uploadWorkout(upload);
            const other = await subject.signIn();
            expect((await other.fetchChanges()).changes).toEqual([]);
            await expectBackendError(other.fetchWorkout(id), 'notFound');
            await other.uploadWorkout({ ...upload, ...createEdit(upload, 1) });
            await other.deleteWorkout(id);
            expect(await session.fetchWorkout(id)).toEqual(upload);
        });

        test('pages through changes with a cursor', async () => {
            await Promise.all(
                Array.from({ length: WORKOUT_PAGE_SIZE }, () =>
                    session.deleteWorkout(randomUUID()),
                ),
            );
            await session.uploadWorkout(upload);
            const firstPage = await session.fetchChanges();
            const secondPage = await session.fetchChanges(firstPage.cursor);
            expect(firstPage.hasMore).toBe(true);
            expect(secondPage).toMatchObject({ changes: [{ id }], hasMore: false });
            expect((await session.fetchChanges(secondPage.cursor)).changes).toEqual([]);
        });

        test('keeps the earliest achievement', async () => {
            const earliest = {
                code: 'nightOwl',
                earnedAt: '2026-01-01T23:00:00.000Z',
                utcOffsetMin: 0,
                workoutId: randomUUID(),
            };
            await session.uploadWorkout(createUpload({ startedAt: '2026-05-01T23:10:00.000Z' }));
            await session.uploadWorkout({ ...upload, achievements: [earliest] });
            expect((await session.fetchChanges()).achievements).toEqual([earliest]);
        });
    });
}
