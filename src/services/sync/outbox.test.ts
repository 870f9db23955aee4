import { flushPromises, startSyncFixture } from '../../../test/support/sync-phone';

async function saveDuringOutage() {
    const fixture = await startSyncFixture();
    fixture.server.failureCode = 'internalError';
    const id = await fixture.phone.saveWorkout();
    return { ...fixture, id, countUploads: () => fixture.server.listCalls('uploadWorkout').length };
}

async function exhaustRetries(phone) {
    await phone.advanceSeconds(37 * 60);
    await phone.relaunchApp();
}

test('sends a saved workout and its score', async () => {
    const { phone, getUser, listCloudSummaries } = await startSyncFixture();
    const id = await phone.saveWorkout();
    expect(phone.findWorkout(id)).toMatchObject({ syncStatus: 'sent', leaderboardStatus: 'sent' });
    expect(listCloudSummaries()).toMatchObject([{ id }]);
    expect([...getUser().scoresByWorkoutId.keys()]).toEqual([id]);
});

test('does not queue a local-only workout', async () => {
    const { phone, server } = await startSyncFixture({ email: null });
    const id = await phone.saveWorkout();
    expect(phone.findWorkout(id)).toMatchObject({
        userId: null,
        syncStatus: 'none',
        leaderboardStatus: 'none',
    });
    expect(server.calls).toEqual([]);
});

test.each(['internalError', 'upstreamUnavailable', 'rateLimited', 'unreachable'])(
    'leaves an item pending after %s',
    async (code) => {
        const { phone, server } = await startSyncFixture();
        server.failureCode = code;
        const id = await phone.saveWorkout();
        expect(phone.findWorkout(id)).toMatchObject({
            syncStatus: 'pending',
            leaderboardStatus: 'pending',
        });
    },
);

test('retries after 1, 5 and 30 minutes, and then waits', async () => {
    const { phone, server, id } = await saveDuringOutage();
    const retryTimesMin = [];
    server.beforeRequest = ({ name }) => {
        if (name === 'uploadWorkout') retryTimesMin.push(phone.clock.getUptimeMs() / 60_000);
    };
    await phone.advanceSeconds(2 * 3600);
    expect(retryTimesMin.map(Math.floor)).toEqual([1, 6, 36]);
    expect(phone.findWorkout(id).syncStatus).toBe('pending');
});

test('fails an item whose retry on the next launch fails too, and keeps the workout', async () => {
    const { phone, id, countUploads } = await saveDuringOutage();
    await exhaustRetries(phone);
    expect(countUploads()).toBe(5);
    expect(phone.findWorkout(id)).toMatchObject({
        syncStatus: 'failed',
        leaderboardStatus: 'failed',
    });
    expect(phone.services.history.readTrack(phone.findWorkout(id)).points).toHaveLength(121);
});

test('sends a failed item only on Resend', async () => {
    const { phone, server, id } = await saveDuringOutage();
    await exhaustRetries(phone);
    server.failureCode = null;
    await phone.relaunchApp();
    expect(phone.findWorkout(id).syncStatus).toBe('failed');

    phone.services.sync.resendWorkout(phone.findWorkout(id), 'cloudStatus');
    await flushPromises();
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('resends a failed deletion', async () => {
    const { phone, server, listCloudSummaries } = await startSyncFixture();
    const id = await phone.saveWorkout();
    server.failureCode = 'internalError';
    await phone.deleteWorkout(id);
    await exhaustRetries(phone);
    expect(phone.getState('sync').hasFailedItems).toBe(true);

    server.failureCode = null;
    phone.services.sync.resendFailedItems();
    await flushPromises();
    expect(listCloudSummaries()).toEqual([]);
    expect(phone.getState('sync').hasFailedItems).toBe(false);
});

test('uses up no retries while offline, and sends on reconnecting', async () => {
    const { phone } = await startSyncFixture();
    await phone.setOnline(false);
    const id = await phone.saveWorkout();
    await exhaustRetries(phone);
    expect(phone.findWorkout(id).syncStatus).toBe('pending');

    await phone.setOnline(true);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('uses up no retries on a flapping connection', async () => {
    const { phone, id, countUploads } = await saveDuringOutage();
    for (let flapCount = 0; flapCount < 10; flapCount += 1) {
        await phone.setOnline(false);
        await phone.setOnline(true);
    }
    expect(countUploads()).toBe(11);
    expect(phone.findWorkout(id).syncStatus).toBe('pending');
});

test('retries on unlocking a phone whose timers were stopped', async () => {
    const { phone, server, id } = await saveDuringOutage();
    phone.setLocked(true);
    server.failureCode = null;
    await phone.advanceSeconds(600);
    expect(phone.findWorkout(id).syncStatus).toBe('pending');

    phone.setLocked(false);
    await flushPromises();
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('does not postpone a retry when the clock is set back a day', async () => {
    const { phone, server, id } = await saveDuringOutage();
    server.failureCode = null;
    phone.clock.setTimeMs(phone.clock.getTimeMs() - 24 * 3600_000);
    await phone.advanceSeconds(60);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('runs a timer only while a retry is waiting', async () => {
    const { phone, server } = await saveDuringOutage();
    expect(phone.clock.timers.size).toBe(1);
    server.failureCode = null;
    await phone.advanceSeconds(60);
    expect(phone.clock.timers.size).toBe(0);
});

test('does not submit an impossible score, and still uploads its workout', async () => {
    const { phone } = await startSyncFixture();
    const id = await phone.saveWorkout({ distanceM: 4000, movingTimeS: 120 });
    expect(phone.findWorkout(id)).toMatchObject({
        syncStatus: 'sent',
        leaderboardStatus: 'none',
    });
});

test.each([1, 7])('does not let %i bad items block the rest', async (badItemCount) => {
    const { phone, failCalls } = await startSyncFixture();
    failCalls('beforeRequest', 'internalError', ({ args }) => args[0]?.summary?.title === 'Bad');
    await phone.setOnline(false);
    const id = await phone.saveWorkout({ startedAt: '2026-01-01T12:00:00.000Z' });
    for (let index = 0; index < badItemCount; index += 1) await phone.saveWorkout({ title: 'Bad' });
    await phone.setOnline(true);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});

test('tries only a few items of a backlog during an outage, and all of them after it', async () => {
    const { phone, server, listCloudSummaries } = await startSyncFixture();
    await phone.setOnline(false);
    for (let index = 0; index < 50; index += 1) await phone.saveWorkout();
    server.failureCode = 'unreachable';
    await phone.setOnline(true);
    expect(server.listCalls('uploadWorkout').length).toBeLessThan(10);

    server.failureCode = null;
    await phone.advanceSeconds(60);
    expect(listCloudSummaries()).toHaveLength(50);
});

test('sends again after a full disk kept it from storing the result', async () => {
    const { phone, holdCalls } = await startSyncFixture();
    const releaseResponse = holdCalls('beforeResponse', 'uploadWorkout');
    const id = await phone.saveWorkout();
    phone.storage.beforeWrite = () => {
        throw new Error('Disk full');
    };
    await releaseResponse();
    expect(phone.findWorkout(id).syncStatus).toBe('pending');

    phone.storage.beforeWrite = () => {};
    await phone.advanceSeconds(60);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
});
