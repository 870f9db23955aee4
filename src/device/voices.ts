import type { Voice } from 'expo-speech';

export type VoiceGender = 'male' | 'female';

// Voices carry no gender. In order: Apple's names, Google's ids, Samsung's ids, explicit labels.
const GENDER_PATTERNS: Record<VoiceGender, RegExp[]> = {
    female: [
        /\b(samantha|ava|allison|susan|zoe|nicky|karen|catherine|kate|serena|martha|moira|tessa)\b/i,
        /-x-(sfg|iob|iog|tpc|tpf|gba|gbc|gbg|afh|aua|auc)-local$/,
        /-SMT[fl]\d/,
        /(?<![a-z])female/i,
    ],
    male: [
        /\b(aaron|alex|evan|nathan|tom|daniel|arthur|oliver|gordon|lee|rishi)\b/i,
        /-x-(iol|iom|tpd|gbb|gbd|rjs|aub|aud)-local$/,
        /-SMT[mg]\d/,
        /(?<![a-z])male/i,
    ],
};

function isOfflineEnglishVoice(voice: Voice): boolean {
    return /^en([-_]|$)/i.test(voice.language) && !voice.identifier.endsWith('-network');
}

/** Returns undefined when no English voice is known to be of that gender. */
export function findVoice(voices: Voice[], gender: VoiceGender): Voice | undefined {
    const candidates = voices
        .filter(isOfflineEnglishVoice)
        .filter(({ name, identifier }) =>
            GENDER_PATTERNS[gender].some((pattern) => pattern.test(`${name} ${identifier}`)),
        );
    // Android also lists voices that are not downloaded; US English is the likeliest to be there.
    return candidates.find((voice) => voice.language === 'en-US') ?? candidates[0];
}
