import { startLiveRun } from '../../../test/support/live-run';

test('music is lowered under a cue and comes back', async () => {
    const { phone, moveRunner } = await startLiveRun();
    expect(phone.player.volume).toBeLessThan(0.5);
    await moveRunner(3, 5);
    expect(phone.player.volume).toBe(1);
});

test('an engine that never reports done blocks neither the music nor the next cue', async () => {
    const { phone, moveRunner, spokenTexts } = await startLiveRun();
    phone.speech.reportsDone = false;
    phone.setLocked(true);
    await moveRunner(3, 360);
    expect(spokenTexts.at(-1)).toContain('one kilometre');
    expect(phone.player.volume).toBe(1);
});

test('cues wait their turn, and a stale one is replaced', async () => {
    const { phone, moveRunner, spokenTexts } = await startLiveRun();
    phone.services.liveWorkout.pauseWorkout();
    phone.services.liveWorkout.resumeWorkout();
    await moveRunner(3, 10);
    expect(spokenTexts).toEqual(['Workout started.', 'Resumed.']);
    expect(phone.speech.overlapCount).toBe(0);
});

test('a call silences cues until it ends', async () => {
    const { phone, moveRunner, spokenTexts } = await startLiveRun({
        profile: { announceFields: ['distance'] },
    });
    phone.audioSession.emitInterruption('callStarted');
    await moveRunner(3, 400);
    phone.audioSession.emitInterruption('callEnded');
    await moveRunner(3, 300);
    expect(spokenTexts).toEqual(['Workout started.', 'Distance two kilometres.']);
});

test('cues use the chosen voice', async () => {
    const { phone, moveRunner } = await startLiveRun({ profile: { voice: 'male' } });
    const voices = [];
    phone.speech.utterances.subscribe(({ voice }) => voices.push(voice));
    await moveRunner(3, 340);
    expect(voices).toEqual(['male']);
});
