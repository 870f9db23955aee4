import { addUserInteractionListener, createLiveActivity } from 'expo-widgets';
import { Platform } from 'react-native';
import { t } from '@/locale';
import type { Clock } from '@/ports/clock';
import type { LockScreen, LockScreenContent } from '@/ports/lock-screen';
import { THEMES } from '@/theme/tokens';
import { LOCK_SCREEN_COMMANDS } from '../notification-setup';
import { renderLiveActivity, type LiveActivityProps } from './live-activity-layout';
import { TONE_COLORS } from './tone-colors';

/** With no update for this long the app has been killed, and the timer must not run on. */
const STALE_AFTER_MS = 60_000;
const FIRST_IOS_VERSION_WITH_BUTTONS = 17;

function createProps(content: LockScreenContent, nowMs: number): LiveActivityProps {
    const { page, text, textMuted } = THEMES.dark.colors;
    const hasButtons = parseInt(String(Platform.Version), 10) >= FIRST_IOS_VERSION_WITH_BUTTONS;
    return {
        content,
        timer: content.isClockRunning
            ? {
                  startMs: Math.round(nowMs - content.movingTimeS * 1000),
                  endMs: nowMs + STALE_AFTER_MS,
              }
            : null,
        buttonLabel: hasButtons ? t(`device.commands.${content.command}`) : null,
        staleHeadline: t('device.lockScreen.stale'),
        colors: { accent: TONE_COLORS[content.tone], background: page, text, textMuted },
    };
}

/** Shows `fallback` while Live Activities are off, or one cannot start from the background. */
export function createLiveActivityLockScreen(fallback: LockScreen, clock: Clock): LockScreen {
    const activities = createLiveActivity('WorkoutProgress', renderLiveActivity);
    // True at first, because a killed process may have left its fallback behind.
    let isFallbackShown = true;

    async function showActivity(content: LockScreenContent): Promise<void> {
        const props = createProps(content, clock.getTimeMs());
        const staleDate = props.timer ? new Date(props.timer.endMs) : undefined;
        // Looked up each time: one can outlive the process, and the user can dismiss it.
        const [activity] = activities.getInstances();
        if (activity) await activity.update(props, staleDate);
        else activities.start(props, undefined, staleDate);
    }

    return {
        async show(content) {
            try {
                await showActivity(content);
            } catch {
                isFallbackShown = true;
                return fallback.show(content);
            }
            if (isFallbackShown) await fallback.hide();
            isFallbackShown = false;
        },
        async hide() {
            const endings = activities.getInstances().map((activity) => activity.end('immediate'));
            await Promise.all([...endings, fallback.hide()]);
        },
        onCommand(listener) {
            const unsubscribeFromFallback = fallback.onCommand(listener);
            const subscription = addUserInteractionListener(({ target }) => {
                const command = LOCK_SCREEN_COMMANDS.find((id) => id === target);
                if (command) listener(command);
            });
            return () => {
                unsubscribeFromFallback();
                subscription.remove();
            };
        },
    };
}
