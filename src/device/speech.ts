import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { SpeechSynthesizer } from '@/ports/audio';
import { findVoice, type VoiceGender } from './voices';

const FALLBACK_PITCH: Record<VoiceGender, number> = { male: 0.75, female: 1.1 };

/** Lowers other apps' audio. */
export interface AudioDucker {
    startDucking(): void;
    stopDucking(): void;
}

export function createSpeech(ducker?: AudioDucker): SpeechSynthesizer {
    // Android parses the whole tag as a language code, so "en-US" selects the phone's language.
    const language = Platform.OS === 'android' ? 'en' : 'en-US';
    const failedVoiceIds = new Set<string>();
    let voices: Speech.Voice[] = [];
    let currentUtterance: symbol | null = null;

    async function refreshVoices(): Promise<void> {
        voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    }

    function endUtterance(): void {
        currentUtterance = null;
        ducker?.stopDucking();
    }

    void refreshVoices();

    return {
        speak(text, gender, onDone) {
            const utterance = Symbol(text);
            const usableVoices = voices.filter(({ identifier }) => !failedVoiceIds.has(identifier));
            const voice = findVoice(usableVoices, gender);

            function handleEnd(): void {
                if (currentUtterance === utterance) endUtterance();
                onDone();
            }

            currentUtterance = utterance;
            ducker?.startDucking();
            Speech.speak(text, {
                language,
                voice: voice?.identifier,
                // Always set: Android keeps the pitch of the previous utterance.
                pitch: voice ? 1 : FALLBACK_PITCH[gender],
                onDone: handleEnd,
                onStopped: handleEnd,
                onError() {
                    if (voice && currentUtterance === utterance) {
                        failedVoiceIds.add(voice.identifier);
                    }
                    handleEnd();
                },
            });
            // The list can be empty at first, and iOS is silent for a voice that has been deleted.
            void refreshVoices();
        },
        stop() {
            endUtterance();
            void Speech.stop();
        },
    };
}
