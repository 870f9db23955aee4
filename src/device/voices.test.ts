import { findVoice } from './voices';

function createVoice(identifier, language, name = identifier) {
    return { identifier, language, name };
}

test.each([
    [
        'Apple',
        createVoice('com.apple.voice.compact.en-US.Samantha', 'en-US', 'Samantha'),
        createVoice('com.apple.voice.compact.en-GB.Daniel', 'en-GB', 'Daniel'),
    ],
    [
        'Google',
        createVoice('en-us-x-tpf-local', 'en-US'),
        createVoice('en-us-x-iom-local', 'en-US'),
    ],
    ['Samsung', createVoice('en-US-SMTf00', 'en-US'), createVoice('en-US-SMTm00', 'en-US')],
    [
        'labelled',
        createVoice('en-us-x-sfg#female_1-local', 'en-US'),
        createVoice('en-us-x-sfg#male_1-local', 'en-US'),
    ],
])('knows the gender of %s voices', (_vendor, female, male) => {
    expect(findVoice([female, male], 'male')).toBe(male);
    expect(findVoice([male, female], 'female')).toBe(female);
});

test.each([
    ['in another language', createVoice('com.apple.voice.compact.fr-FR.Daniel', 'fr-FR', 'Daniel')],
    ['that needs the network', createVoice('en-us-x-sfg#male_1-network', 'en-US')],
    ['of unknown gender', createVoice('com.apple.speech.synthesis.voice.Bells', 'en-US', 'Bells')],
])('skips a voice %s', (_reason, voice) => {
    expect(findVoice([voice], 'male')).toBeUndefined();
});

test('prefers US English', () => {
    const voices = [
        createVoice('en-au-x-aub-local', 'en-AU'),
        createVoice('en-us-x-iom-local', 'en-US'),
    ];
    expect(findVoice(voices, 'male').language).toBe('en-US');
});
