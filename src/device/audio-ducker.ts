import { Platform } from 'react-native';
import { requireAudioInterruptions } from '../../modules/audio-interruptions';
import type { AudioDucker } from './speech';

/** Restores other apps when the speech engine never reports the end of a cue. */
const DUCKING_TIMEOUT_MS = 20_000;

/** Undefined on iOS, where ducking ends only by deactivating the session, which stops our music. */
export function createAudioDucker(): AudioDucker | undefined {
    if (Platform.OS !== 'android') return undefined;
    const nativeModule = requireAudioInterruptions();
    return {
        startDucking: () => nativeModule.startDucking(DUCKING_TIMEOUT_MS),
        stopDucking: () => nativeModule.stopDucking(),
    };
}
