import { createTrack } from '../../../dev/stand-ins/fake-music-library';
import { STALLED_LOCATOR, UNREADABLE_LOCATOR } from '../../../dev/stand-ins/fake-player';
import { VirtualPhone } from '../../../dev/stand-ins/virtual-phone';
import { startLiveRun } from '../../../test/support/live-run';

async function startWithTracks(tracks) {
    const phone = new VirtualPhone();
    const { playlist } = await phone.launchApp();
    tracks.forEach((track) => playlist.addTrack(track));
    phone.killApp();
    return startLiveRun({ phone });
}

const getCurrentTrack = ({ phone }) => phone.services.stores.music.getState().track;

test('the player is not called while the rate stays the same', async () => {
    const run = await startWithTracks([createTrack('A')]);
    await run.moveRunner(1.5, 100);
    const setRate = jest.spyOn(run.phone.player, 'setRate');
    await run.moveRunner(1.5, 60);
    expect(setRate).not.toHaveBeenCalled();
});

test('on a locked phone the next track starts at the current rate', async () => {
    const run = await startWithTracks([createTrack('A', { durationS: 100 }), createTrack('B')]);
    run.phone.setLocked(true);
    await run.moveRunner(1.5, 130);
    expect(run.phone.player).toMatchObject({ track: { title: 'B' }, rate: 0.75, isPlaying: true });
});

test('the playlist loops', async () => {
    const run = await startWithTracks([createTrack('A'), createTrack('B')]);
    run.phone.services.music.skipTrack();
    await run.moveRunner(3, 210);
    expect(getCurrentTrack(run).title).toBe('A');
});

test('a beat among songs plays for three minutes', async () => {
    const run = await startWithTracks([
        createTrack('Beat', { source: 'beat', durationS: 12 }),
        createTrack('B'),
    ]);
    await run.moveRunner(3, 179);
    expect(getCurrentTrack(run).title).toBe('Beat');
    await run.moveRunner(3, 2);
    expect(getCurrentTrack(run).title).toBe('B');
});

test('a manual pause pauses the music', async () => {
    const { phone } = await startLiveRun();
    phone.services.liveWorkout.pauseWorkout();
    expect(phone.player.isPlaying).toBe(false);
    phone.services.liveWorkout.resumeWorkout();
    expect(phone.player.isPlaying).toBe(true);
});

test('auto-pause leaves the music playing', async () => {
    const run = await startLiveRun();
    await run.moveRunner(3, 30);
    await run.moveRunner(0, 30);
    expect(run.getSnapshot().status).toBe('autoPaused');
    expect(run.phone.player.isPlaying).toBe(true);
});

describe.each([
    ['callStarted', 'callEnded'],
    ['headphonesDisconnected', 'headphonesConnected'],
])('after %s', (interruption, interruptionEnd) => {
    let run;
    beforeEach(async () => {
        run = await startLiveRun();
        run.phone.audioSession.emitInterruption(interruption);
        await run.moveRunner(1.5, 100);
    });

    test('a rate change starts nothing', () => {
        expect(run.phone.player.isPlaying).toBe(false);
    });

    test('Pause, Resume and Skip start nothing', async () => {
        run.phone.services.liveWorkout.pauseWorkout();
        run.phone.services.liveWorkout.resumeWorkout();
        run.phone.services.music.skipTrack();
        await run.phone.advanceSeconds(1);
        expect(run.phone.player.isPlaying).toBe(false);
    });

    test(`${interruptionEnd} brings the music back at the current rate`, () => {
        run.phone.audioSession.emitInterruption(interruptionEnd);
        expect(run.phone.player).toMatchObject({ isPlaying: true, rate: 0.75 });
    });
});

test('headphones lost during a call keep the music off after it', async () => {
    const { phone } = await startLiveRun();
    ['callStarted', 'headphonesDisconnected', 'callEnded'].forEach((event) =>
        phone.audioSession.emitInterruption(event),
    );
    expect(phone.player.isPlaying).toBe(false);
});

test('music that the user paused stays paused after a call', async () => {
    const { phone } = await startLiveRun();
    phone.player.events.emit('pausedExternally');
    ['callStarted', 'callEnded'].forEach((event) => phone.audioSession.emitInterruption(event));
    expect(phone.player.isPlaying).toBe(false);
});

test('the user can choose to play without headphones', async () => {
    const { phone } = await startLiveRun();
    phone.audioSession.emitInterruption('headphonesDisconnected');
    phone.services.music.resumePlayback();
    expect(phone.player.isPlaying).toBe(true);
});

test.each([
    [{ isProtected: true }, 'Skipped “A”: it’s copy-protected.'],
    [{ locator: UNREADABLE_LOCATOR }, 'Skipped “A”: it can’t be played.'],
    [{ locator: STALLED_LOCATOR }, 'Skipped “A”: it can’t be played.'],
])('a track with %j is skipped with a toast', async (fault, message) => {
    const run = await startWithTracks([createTrack('A', fault), createTrack('B')]);
    run.phone.setLocked(true);
    await run.moveRunner(3, 11);
    expect(run.phone.player).toMatchObject({ track: { title: 'B' }, isPlaying: true });
    expect(run.getToast()).toBe(message);
});

test('a skipped track is not reported again on the next loop', async () => {
    const run = await startWithTracks([
        createTrack('A', { isProtected: true }),
        createTrack('B'),
        createTrack('C'),
    ]);
    run.phone.services.toast.dismissToast();
    await run.moveRunner(3, 500);
    expect(run.getToast()).toBeNull();
});

test('a playlist of unplayable tracks ends in voice only, with one toast', async () => {
    const run = await startWithTracks([
        createTrack('A', { isProtected: true }),
        createTrack('B', { locator: UNREADABLE_LOCATOR }),
    ]);
    expect(getCurrentTrack(run)).toBeNull();
    expect(run.getToast()).toBe('Skipped 2 tracks that can’t be played.');
});

test('an empty library gives a voice-only workout', async () => {
    const phone = new VirtualPhone();
    phone.musicLibrary.songs = [];
    const run = await startLiveRun({ phone });
    expect(getCurrentTrack(run)).toBeNull();
    expect(run.spokenTexts).toEqual(['Workout started.']);
});

test('"Hear it" slows to the minimum, recovers and stops', async () => {
    const phone = new VirtualPhone();
    const rates = [];
    phone.player.playedRates.subscribe((rate) => rates.push(rate));
    (await phone.launchApp()).musicPreview.startPreview();
    await phone.advanceSeconds(15);
    expect(rates).toEqual([1, 0.9, 0.8, 0.75, 0.85, 0.95, 1]);
    expect([phone.player.isPlaying, phone.audioSession.isOpen]).toEqual([false, false]);
});
