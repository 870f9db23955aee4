import { MAX_TRACK_CHUNK_COUNT, WORKOUT_PAGE_SIZE } from '@rubato/contract';
import { randomUUID } from 'node:crypto';
import { createUpload } from '../../../dev/server/testing/fixtures';
import { startTestServer } from '../../../dev/server/testing/test-server';

const NIGHT = '2026-05-01T23:10:00.000Z';
const upload = createUpload();
const { id } = upload.summary;

let server;
beforeAll(async () => {
    server = await startTestServer();
});
afterAll(() => server.stop());

let user;
beforeEach(async () => {
    user = await server.signIn();
});

function createEdit(changes) {
    return {
        formatVersion: 1,
        summary: {
            ...upload.summary,
            titleUpdatedAt: '2026-06-01T00:00:00Z',
            notesUpdatedAt: '2026-06-01T00:00:00Z',
            ...changes,
        },
    };
}

async function fetchPage(cursor = '0') {
    return (await user.get(`/workouts?cursor=${cursor}`)).body;
}

describe('uploads', () => {
    test('stores one copy of an upload that is repeated concurrently', async () => {
        await Promise.all([1, 2, 3].map(() => user.post('/workouts', upload)));
        expect((await fetchPage()).changes).toEqual([
            { state: 'stored', id, summary: upload.summary },
        ]);
    });

    test('returns a 24-hour track unchanged', async () => {
        const longUpload = createUpload({ id, movingTimeS: 24 * 3600 });
        await user.post('/workouts', longUpload);
        const { body } = await user.get(`/workouts/${id}`);
        expect(JSON.stringify(body.track)).toBe(JSON.stringify(longUpload.track));
    });

    test('applies only title and notes from an edit, which needs no track', async () => {
        await user.post('/workouts', upload);
        await user.post('/workouts', createEdit({ title: 'Hills', notes: 'Windy', distanceM: 1 }));
        const expected = { ...createEdit({ title: 'Hills', notes: 'Windy' }), track: upload.track };
        expect((await user.get(`/workouts/${id}`)).body).toEqual(expected);
    });

    test('keeps the later edit when an earlier one arrives last', async () => {
        await user.post('/workouts', upload);
        await user.post(
            '/workouts',
            createEdit({ title: 'Later', titleUpdatedAt: '2026-06-01T00:00:00.500Z' }),
        );
        const { body } = await user.post('/workouts', createEdit({ title: 'Earlier' }));
        expect(body.summary.title).toBe('Later');
    });

    test('requires the track for an unknown workout', async () => {
        expect((await user.post('/workouts', createEdit({}))).body.error.code).toBe(
            'trackRequired',
        );
    });

    test('sanitizes NUL and lone surrogates', async () => {
        await user.post(
            '/workouts',
            createUpload({ title: 'a\0b', notes: '\ud83c 🏃', countryCode: '\0\0' }),
        );
        expect((await fetchPage()).changes[0].summary).toMatchObject({
            title: 'ab',
            notes: '\ufffd 🏃',
            countryCode: null,
        });
    });

    test.each([
        ['body.formatVersion:', { formatVersion: 2 }],
        ['body.track.chunks.0.lat:', { track: { chunks: [{ t: [1] }], pauses: [] } }],
        [
            'body.track.chunks: Too big',
            { track: { chunks: Array(MAX_TRACK_CHUNK_COUNT + 1).fill({}), pauses: [] } },
        ],
    ])('rejects an invalid upload with "%s"', async (message, changes) => {
        const { body } = await user.post('/workouts', { ...upload, ...changes });
        expect(body.error).toEqual({
            code: 'invalidRequest',
            message: expect.stringContaining(message),
        });
    });
});

describe('deletes', () => {
    test('erases the summary and the track', async () => {
        await user.post('/workouts', upload);
        await user.delete(`/workouts/${id}`);
        const rows = await server.db('workouts').where({ user_id: user.account.id });
        expect(rows).toMatchObject([{ summary: null, compressed_track: null }]);
    });

    test('ignores an upload that arrives after its delete', async () => {
        await user.delete(`/workouts/${id}`);
        expect((await user.post('/workouts', upload)).body).toEqual({ state: 'deleted', id });
        expect((await user.get(`/workouts/${id}`)).status).toBe(404);
    });
});

describe('pages', () => {
    test('returns each of many concurrent uploads exactly once', async () => {
        const ids = Array.from({ length: WORKOUT_PAGE_SIZE + 1 }, () => randomUUID());
        await Promise.all(
            ids.map((id) => user.post('/workouts', createUpload({ id, movingTimeS: 1 }))),
        );
        const first = await fetchPage();
        const second = await fetchPage(first.cursor);
        expect([first.hasMore, second.hasMore]).toEqual([true, false]);
        expect([...first.changes, ...second.changes].map((change) => change.id).sort()).toEqual(
            ids.sort(),
        );
    });

    test('returns only the edits and deletes after a cursor', async () => {
        const deleted = createUpload();
        for (const workout of [upload, deleted, createUpload()])
            await user.post('/workouts', workout);
        const { cursor } = await fetchPage();
        await user.post('/workouts', createEdit({ title: 'Hills' }));
        await user.delete(`/workouts/${deleted.summary.id}`);
        expect((await fetchPage(cursor)).changes).toMatchObject([
            { id, summary: { title: 'Hills' } },
            { id: deleted.summary.id, state: 'deleted' },
        ]);
    });
});

describe('achievements', () => {
    test('keeps an achievement after its workout is deleted', async () => {
        await user.post('/workouts', createUpload({ id, startedAt: NIGHT }));
        await user.delete(`/workouts/${id}`);
        expect((await fetchPage()).achievements).toEqual([
            { code: 'nightOwl', earnedAt: NIGHT, utcOffsetMin: 0, workoutId: id },
        ]);
    });

    test('derives Globetrotter and Century from several workouts', async () => {
        for (const countryCode of ['DE', 'FR', 'ES']) {
            expect((await fetchPage()).achievements).toEqual([]);
            await user.post('/workouts', createUpload({ countryCode, distanceM: 34_000 }));
        }
        expect((await fetchPage()).achievements).toMatchObject([
            { code: 'century' },
            { code: 'globetrotter' },
        ]);
    });

    test("prefers the phone's earlier achievement", async () => {
        const earlier = {
            code: 'nightOwl',
            earnedAt: '2025-01-01T22:00:00.000Z',
            utcOffsetMin: 60,
            workoutId: randomUUID(),
        };
        await user.post('/workouts', createUpload({ startedAt: NIGHT }));
        await user.post('/workouts', { ...upload, achievements: [earlier] });
        expect((await fetchPage()).achievements).toEqual([earlier]);
    });
});

describe('another user', () => {
    let other;
    beforeEach(async () => {
        other = await server.signIn();
        await user.post('/workouts', upload);
    });

    test('cannot read a workout', async () => {
        expect((await other.get(`/workouts/${id}`)).status).toBe(404);
        expect((await other.get('/workouts')).body.changes).toEqual([]);
    });

    test('cannot overwrite or delete a workout', async () => {
        await other.post('/workouts', { ...upload, ...createEdit({ title: 'Overwritten' }) });
        await other.delete(`/workouts/${id}`);
        expect((await user.get(`/workouts/${id}`)).body).toEqual(upload);
    });
});
