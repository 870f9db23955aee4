import * as ExpoHaptics from 'expo-haptics';
import type { Haptics } from '@/ports/system';

const FEEDBACK_PLAYERS = {
    selection: () => ExpoHaptics.selectionAsync(),
    impact: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
    success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

export function createHaptics(): Haptics {
    return {
        // Feedback that fails must not fail the action that it accompanies.
        playFeedback: (kind) => void FEEDBACK_PLAYERS[kind]().catch(() => {}),
    };
}
