import { createRoot } from 'react-dom/client';
import type { BrowserPhone } from '../browser/browser-phone';
import { LockScreenView } from './lock-screen-view';

const REFRESH_INTERVAL_MS = 200;

/** Draws what the phone shows and says outside the app: its lock screen and the last cue. */
export function mountPhoneOverlay(phone: BrowserPhone): void {
    const { clock, lifecycle, lockScreen, reminders, spokenTexts } = phone;
    const root = createRoot(document.body.appendChild(document.createElement('aside')));

    setInterval(() => {
        const localTime = new Date(clock.timeMs + clock.utcOffsetMin * 60_000);
        root.render(
            <>
                {!lifecycle.isForeground() && (
                    <LockScreenView
                        clockText={localTime.toISOString().slice(11, 16)}
                        content={lockScreen.content}
                        reminders={reminders.listDelivered()}
                        onCommand={(command) => lockScreen.commands.emit(command)}
                    />
                )}
                {spokenTexts.length > 0 && <q className="last-cue">{spokenTexts.at(-1)}</q>}
            </>,
        );
    }, REFRESH_INTERVAL_MS);
}
