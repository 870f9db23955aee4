import type { Subscribe } from '@/utils/emitter';

/** Two commands instead of a toggle, because one press can be delivered twice. */
export type LockScreenCommand = 'pause' | 'resume';

export interface LockScreenContent {
    /** "Rubato · Run" */
    caption: string;
    /** "54 s behind", "Paused" */
    headline: string;
    tone: 'onPace' | 'behind' | 'farBehind' | 'neutral';
    /** Fraction of the target distance, from 0 to 1. */
    progress: number;
    /** "2.35 of 5 km" */
    distanceText: string;
    /** "15:00" */
    timeText: string;
    /** "6:41 /km"; empty while the pace is unknown. */
    paceText: string;
    /** Distance, time and pace as one line, for a notification's body. */
    body: string;
    /** With `isClockRunning`, lets the system run the timer between updates. */
    movingTimeS: number;
    isClockRunning: boolean;
    /** The one button to offer. */
    command: LockScreenCommand;
}

export interface LockScreen {
    /** Creates or silently updates the display. Calls take effect in order. */
    show(content: LockScreenContent): Promise<void>;
    /** Also removes a display that a killed process left behind. */
    hide(): Promise<void>;
    onCommand: Subscribe<LockScreenCommand>;
}
