import { nativeInterruptions } from '../../test/device/native/audio';
import { nativeSpeech } from '../../test/device/native/speech';
import { flushEvents, setPlatform } from '../../test/device/platform';
import { createAudioDucker } from './audio-ducker';
import { createSpeech } from './speech';

const MALE_VOICE = {
    identifier: 'en-us-x-iom-local',
    name: 'en-us-x-iom-local',
    language: 'en-US',
};

async function createLoadedSpeech(voices = []) {
    nativeSpeech.voices = voices;
    const speech = createSpeech(createAudioDucker());
    await flushEvents();
    return speech;
}

test('uses a voice of the chosen gender at its own pitch', async () => {
    (await createLoadedSpeech([MALE_VOICE])).speak('Halfway', 'male', jest.fn());
    expect(nativeSpeech.utterances).toMatchObject([
        { text: 'Halfway', voice: MALE_VOICE.identifier, pitch: 1 },
    ]);
});

test('tells the genders apart by pitch when the voice list is empty', async () => {
    const speech = await createLoadedSpeech();
    speech.speak('Halfway', 'male', jest.fn());
    speech.speak('Halfway', 'female', jest.fn());
    const [male, female] = nativeSpeech.utterances;
    expect(male.pitch).toBeLessThan(female.pitch);
});

test('picks up voices that were missing at first', async () => {
    const speech = await createLoadedSpeech();
    nativeSpeech.voices = [MALE_VOICE];
    speech.speak('Started', 'male', jest.fn());
    await flushEvents();
    speech.speak('Halfway', 'male', jest.fn());
    expect(nativeSpeech.utterances.map(({ voice }) => voice)).toEqual([
        undefined,
        MALE_VOICE.identifier,
    ]);
});

test('stops using a voice that has failed', async () => {
    const speech = await createLoadedSpeech([MALE_VOICE]);
    speech.speak('Started', 'male', jest.fn());
    nativeSpeech.endUtterance(0, 'Error');
    speech.speak('Halfway', 'male', jest.fn());
    expect(nativeSpeech.utterances[1].voice).toBeUndefined();
});

test.each([
    ['android', 'en'],
    ['ios', 'en-US'],
])('asks for English on %s as "%s"', async (os, language) => {
    setPlatform(os);
    (await createLoadedSpeech()).speak('Halfway', 'female', jest.fn());
    expect(nativeSpeech.utterances[0].language).toBe(language);
});

test.each(['Done', 'Stopped', 'Error'])('calls onDone after the outcome %s', async (outcome) => {
    const onDone = jest.fn();
    (await createLoadedSpeech()).speak('Halfway', 'female', onDone);
    nativeSpeech.endUtterance(0, outcome);
    expect(onDone).toHaveBeenCalledTimes(1);
});

describe('ducking of other apps', () => {
    test('lasts for one cue', async () => {
        (await createLoadedSpeech()).speak('Halfway', 'female', jest.fn());
        expect(nativeInterruptions.duckingTimeoutMs).toBeGreaterThan(0);
        nativeSpeech.endUtterance(0, 'Done');
        expect(nativeInterruptions.duckingTimeoutMs).toBeNull();
    });

    test('ends on stop, even if the engine reports nothing', async () => {
        const speech = await createLoadedSpeech();
        speech.speak('Halfway', 'female', jest.fn());
        speech.stop();
        expect(nativeInterruptions.duckingTimeoutMs).toBeNull();
    });

    test('outlasts the late end of an earlier cue', async () => {
        const speech = await createLoadedSpeech();
        speech.speak('Halfway', 'female', jest.fn());
        speech.stop();
        speech.speak('Paused', 'female', jest.fn());
        nativeSpeech.endUtterance(0, 'Stopped');
        expect(nativeInterruptions.duckingTimeoutMs).not.toBeNull();
    });

    test('is not used on iOS', async () => {
        setPlatform('ios');
        (await createLoadedSpeech()).speak('Halfway', 'female', jest.fn());
        expect(nativeInterruptions.duckingTimeoutMs).toBeNull();
    });
});
