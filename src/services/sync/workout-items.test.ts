import { startSyncFixture } from '../../../test/support/sync-phone';

test('leaves one cloud copy and one score when the responses are lost', async () => {
    const { phone, server, getUser, failCalls, listCloudSummaries } = await startSyncFixture();
    failCalls('beforeResponse', 'unreachable', () => true);
    const id = await phone.saveWorkout();
    server.beforeResponse = () => {};
    await phone.advanceSeconds(60);

    expect(server.listCalls('uploadWorkout')).toHaveLength(2);
    expect(phone.findWorkout(id).syncStatus).toBe('sent');
    expect(listCloudSummaries()).toHaveLength(1);
    expect(getUser().scoresByWorkoutId.size).toBe(1);
});

test('sends an edit without the track', async () => {
    const { phone, server, listCloudSummaries } = await startSyncFixture();
    await phone.editWorkout(await phone.saveWorkout(), 'Edited');
    expect(server.listCalls('uploadWorkout').map(({ args }) => 'track' in args[0])).toEqual([
        true,
        false,
    ]);
    expect(listCloudSummaries()).toMatchObject([{ title: 'Edited' }]);
});

test('sends the track of a workout that was edited before its first upload', async () => {
    const { phone, getUser } = await startSyncFixture();
    await phone.setOnline(false);
    const id = await phone.saveWorkout();
    await phone.editWorkout(id, 'Edited');
    await phone.setOnline(true);

    const { summary, track } = getUser().cloud.getWorkout(id);
    expect(summary.title).toBe('Edited');
    expect(track.chunks).toHaveLength(3);
});

test('keeps an edit made while the upload is in flight', async () => {
    const { phone, holdCalls, listCloudSummaries } = await startSyncFixture();
    const releaseResponse = holdCalls('beforeResponse', 'uploadWorkout');
    const id = await phone.saveWorkout();
    await phone.editWorkout(id, 'Edited');
    await releaseResponse();

    expect(phone.findWorkout(id)).toMatchObject({ title: 'Edited', syncStatus: 'sent' });
    expect(listCloudSummaries()).toMatchObject([{ title: 'Edited' }]);
});

test('cancels a waiting upload on deletion, but still sends the score', async () => {
    const { phone, server, getUser } = await startSyncFixture();
    await phone.setOnline(false);
    const id = await phone.saveWorkout();
    await phone.deleteWorkout(id);
    await phone.setOnline(true);

    expect(server.listCalls('uploadWorkout')).toEqual([]);
    expect([...getUser().scoresByWorkoutId.keys()]).toEqual([id]);
    expect(phone.storage.openStore('outbox').listKeys()).toEqual([]);
});

test('deletes a workout whose upload is in flight', async () => {
    const { phone, holdCalls, listCloudSummaries } = await startSyncFixture();
    const releaseResponse = holdCalls('beforeResponse', 'uploadWorkout');
    await phone.deleteWorkout(await phone.saveWorkout());
    await releaseResponse();

    expect(phone.listWorkouts()).toEqual([]);
    expect(listCloudSummaries()).toEqual([]);
});

test('keeps a workout deleted when its upload arrives after the deletion', async () => {
    const { phone, holdCalls, listCloudSummaries } = await startSyncFixture();
    const releaseRequest = holdCalls('beforeRequest', 'uploadWorkout');
    const id = await phone.saveWorkout();
    await phone.deleteWorkout(id);
    await phone.relaunchApp();
    await releaseRequest();
    await phone.relaunchApp();

    expect(phone.listWorkouts()).toEqual([]);
    expect(listCloudSummaries()).toEqual([]);
});

test('does not bring a deleted workout back through an edit of a stale copy', async () => {
    const { phone } = await startSyncFixture();
    const staleCopy = phone.findWorkout(await phone.saveWorkout());
    await phone.deleteWorkout(staleCopy.id);

    expect(phone.services.history.editWorkout(staleCopy, { title: 'Edited', notes: '' })).toBe(
        false,
    );
    expect(phone.listWorkouts()).toEqual([]);
});
