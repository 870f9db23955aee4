import { SONG } from '../../test/device/fixtures';
import { nativeAudio } from '../../test/device/native/audio';
import { flushEvents, setPlatform } from '../../test/device/platform';
import { createMusicPlayer } from './music-player';

const NEXT_SONG = { ...SONG, id: 'library:2', locator: 'content://2', title: 'Second Song' };

function createPlayer(resolveSource = (track) => track.locator) {
    const player = createMusicPlayer(resolveSource);
    const events = [];
    player.onEvent((event) => events.push(event));
    return { player, events, nativePlayer: nativeAudio.players[0] };
}

async function startPlaying() {
    const { player, events, nativePlayer } = createPlayer();
    player.loadTrack(SONG);
    nativePlayer.finishLoading();
    player.play();
    await flushEvents();
    events.length = 0;
    return { player, events, nativePlayer };
}

test('keeps the audio session active between tracks', () => {
    expect(createPlayer().nativePlayer.keepAudioSessionActive).toBe(true);
});

test('changes the rate with the quality that preserves pitch', async () => {
    setPlatform('ios');
    const { player, nativePlayer } = await startPlaying();
    player.setRate(0.75);
    expect(nativePlayer).toMatchObject({ playbackRate: 0.75, pitchQuality: 'high' });
});

test('leaves a new track paused at rate 1', async () => {
    const { player, nativePlayer } = await startPlaying();
    player.setRate(0.75);
    player.loadTrack(NEXT_SONG);
    nativePlayer.finishLoading();
    expect(nativePlayer).toMatchObject({
        source: { uri: 'content://2' },
        playing: false,
        playbackRate: 1,
    });
});

test('loops only the track that asks for it', () => {
    const { player, nativePlayer } = createPlayer();
    player.loadTrack(SONG, { isLooping: true });
    expect(nativePlayer.loop).toBe(true);
    player.loadTrack(NEXT_SONG);
    expect(nativePlayer.loop).toBe(false);
});

test('reports loaded once', async () => {
    const { player, events, nativePlayer } = createPlayer();
    player.loadTrack(SONG);
    nativePlayer.finishLoading();
    nativePlayer.sendStatus();
    await flushEvents();
    expect(events).toEqual(['loaded']);
});

test('ignores a late status of the previous track', async () => {
    const { player, events, nativePlayer } = await startPlaying();
    nativePlayer.sendStatus({ didJustFinish: true });
    player.loadTrack(NEXT_SONG);
    await flushEvents();
    expect(events).toEqual([]);
});

test('reports progress while playing', async () => {
    const { events, nativePlayer } = await startPlaying();
    nativePlayer.sendStatus();
    await flushEvents();
    expect(events).toEqual(['progress']);
});

test('reports the end of a track once, and not as a pause', async () => {
    const { events, nativePlayer } = await startPlaying();
    nativePlayer.playing = false;
    nativePlayer.sendStatus({ didJustFinish: true });
    nativePlayer.sendStatus({ didJustFinish: true });
    nativePlayer.sendStatus();
    await flushEvents();
    expect(events).toEqual(['ended']);
});

test('reports a playback error as failed', async () => {
    const { player, events, nativePlayer } = createPlayer();
    player.loadTrack(SONG);
    nativePlayer.sendStatus({ error: 'Source error' });
    await flushEvents();
    expect(events).toEqual(['failed']);
});

test('reports a track with no source as failed, after loadTrack has returned', async () => {
    const { player, events } = createPlayer(() => {
        throw new Error('No such track');
    });
    player.loadTrack(SONG);
    expect(events).toEqual([]);
    await flushEvents();
    expect(events).toEqual(['failed']);
});

test('reports a pause from the media controls', async () => {
    const { events, nativePlayer } = await startPlaying();
    nativePlayer.pause();
    await flushEvents();
    expect(events).toEqual(['pausedExternally']);
});

test('reports a resume from the media controls', async () => {
    const { player, events, nativePlayer } = await startPlaying();
    player.pause();
    await flushEvents();
    nativePlayer.play();
    await flushEvents();
    expect(events).toContain('resumedExternally');
});

test('does not mistake its own quick pause, play and pause for external ones', async () => {
    const { player, events } = await startPlaying();
    player.pause();
    player.play();
    player.pause();
    await flushEvents();
    expect(events).toEqual([]);
});

test('shows the current track on the media controls', () => {
    const { player, nativePlayer } = createPlayer();
    player.setMediaControlsActive(true);
    player.loadTrack(SONG);
    expect(nativePlayer.lockScreenMetadata).toEqual({ title: 'First Song', artist: 'The Band' });
});

describe('around a call on iOS', () => {
    beforeEach(() => setPlatform('ios'));

    test('a play that the system refuses is retried', async () => {
        const { player, nativePlayer } = await startPlaying();
        player.pause();
        jest.useFakeTimers();
        nativeAudio.isInCall = true;
        player.play();
        nativeAudio.isInCall = false;
        jest.advanceTimersByTime(1000);
        jest.useRealTimers();
        expect(nativePlayer.playing).toBe(true);
    });

    test('the rate is restored when the library resumes at rate 1', async () => {
        const { player, nativePlayer } = await startPlaying();
        player.setRate(0.75);
        nativePlayer.setState({ playbackRate: 1 });
        await flushEvents();
        expect(nativePlayer.playbackRate).toBe(0.75);
    });

    test("the system's pause is not reported as the user's", async () => {
        const { events, nativePlayer } = await startPlaying();
        nativePlayer.pause();
        await flushEvents();
        expect(events).toEqual([]);
    });

    test('a paused player stays paused when the library resumes it', async () => {
        const { player, nativePlayer } = await startPlaying();
        player.pause();
        nativePlayer.play();
        await flushEvents();
        expect(nativePlayer.playing).toBe(false);
    });
});
