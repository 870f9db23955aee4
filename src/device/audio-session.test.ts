import { Emitter } from '@/utils/emitter';
import { nativeAudio, nativeInterruptions } from '../../test/device/native/audio';
import { flushEvents, setPlatform } from '../../test/device/platform';
import { createAudioSession } from './audio-session';
import { createMusicPlayer } from './music-player';

function createSession() {
    const foregroundChanges = new Emitter();
    const intervalTicks = new Emitter();
    const session = createAudioSession(
        createMusicPlayer((track) => track.locator),
        {
            isForeground: () => !nativeAudio.isInBackground,
            onForegroundChange: foregroundChanges.subscribe,
        },
        { startInterval: intervalTicks.subscribe },
    );
    const onHeartbeat = jest.fn();
    session.onHeartbeat(onHeartbeat);
    const [musicPlayer] = nativeAudio.players;
    return { session, musicPlayer, onHeartbeat, foregroundChanges, intervalTicks };
}

async function loadSilentPlayer() {
    const silentPlayer = nativeAudio.players[1];
    silentPlayer.finishLoading();
    await flushEvents();
    return silentPlayer;
}

test.each(['android', 'ios'])(
    'mixes with other apps, also when locked or muted, on %s',
    async (os) => {
        setPlatform(os);
        await createSession().session.open();
        expect(nativeAudio.mode).toMatchObject({
            interruptionMode: 'mixWithOthers',
            shouldPlayInBackground: true,
            playsInSilentMode: true,
        });
    },
);

test('reports interruptions only while open', async () => {
    const { session } = createSession();
    const listener = jest.fn();
    session.onInterruption(listener);
    await session.open();
    nativeInterruptions.emit('onInterruption', { kind: 'callStarted' });
    await session.close();
    nativeInterruptions.emit('onInterruption', { kind: 'callEnded' });
    expect(listener.mock.calls).toEqual([['callStarted']]);
});

describe('on Android', () => {
    test('starts the media service even with no track loaded', async () => {
        const { session, musicPlayer } = createSession();
        await session.open();
        expect(musicPlayer.lockScreenMetadata).toMatchObject({ title: 'Workout audio' });
    });

    test('defers the media service until the app is in the foreground', async () => {
        const { session, musicPlayer, foregroundChanges } = createSession();
        nativeAudio.isInBackground = true;
        await session.open();
        nativeAudio.isInBackground = false;
        foregroundChanges.emit(true);
        expect(musicPlayer.lockScreenMetadata).not.toBeNull();
    });

    test('takes its heartbeat from a looping player, with no timer', async () => {
        const { session, onHeartbeat } = createSession();
        await session.open();
        expect(await loadSilentPlayer()).toMatchObject({ playing: true, loop: true });
        expect(onHeartbeat).toHaveBeenCalled();
    });

    test('restarts the heartbeat after a headset button pauses it', async () => {
        await createSession().session.open();
        const silentPlayer = await loadSilentPlayer();
        silentPlayer.pause();
        await flushEvents();
        expect(silentPlayer.playing).toBe(true);
    });

    test('starts one heartbeat when opened twice', async () => {
        const { session } = createSession();
        await Promise.all([session.open(), session.open()]);
        expect(nativeAudio.players.filter((player) => player.loop)).toHaveLength(1);
    });

    test('leaves nothing running when closed before open has resolved', async () => {
        const { session, musicPlayer } = createSession();
        await Promise.all([session.open(), session.close()]);
        expect(musicPlayer.lockScreenMetadata).toBeNull();
        expect(nativeAudio.players[1].isReleased).toBe(true);
    });
});

describe('on iOS', () => {
    beforeEach(() => setPlatform('ios'));

    test('shows no media controls', async () => {
        const { session, musicPlayer } = createSession();
        await session.open();
        expect(musicPlayer.lockScreenMetadata).toBeNull();
    });

    test('takes its heartbeat from a timer', async () => {
        const { session, onHeartbeat, intervalTicks } = createSession();
        await session.open();
        intervalTicks.emit();
        expect(onHeartbeat).toHaveBeenCalledTimes(1);
    });
});
