import { t } from '@/locale';
import type { LockScreenCommand, LockScreenContent } from '@/ports/lock-screen';
import type { Reminder } from '@/ports/reminders';
import { FILLS } from '@/theme/tokens';

const TONE_COLORS = {
    onPace: FILLS.green,
    behind: FILLS.yellow,
    farBehind: FILLS.red,
    neutral: 'white',
};

interface LockScreenViewProps {
    clockText: string;
    content: LockScreenContent | null;
    reminders: Reminder[];
    onCommand: (command: LockScreenCommand) => void;
}

/** Shows what the lock screen was told. It is not the layout that either system draws. */
export function LockScreenView({ clockText, content, reminders, onCommand }: LockScreenViewProps) {
    return (
        <section className="lock-screen" aria-label="Lock screen">
            <time>{clockText}</time>
            {content && (
                <article>
                    <small>{content.caption}</small>
                    <p>
                        <strong style={{ color: TONE_COLORS[content.tone] }}>
                            {content.headline}
                        </strong>
                        <button onClick={() => onCommand(content.command)}>
                            {t(`device.commands.${content.command}`)}
                        </button>
                    </p>
                    <progress
                        value={content.progress}
                        style={{ accentColor: TONE_COLORS[content.tone] }}
                    />
                    <p>
                        <span>{content.distanceText}</span> <span>{content.timeText}</span>{' '}
                        <span>{content.paceText}</span>
                    </p>
                </article>
            )}
            {reminders.map(({ id, title, body }) => (
                <article key={id}>
                    {title}
                    <small>{body}</small>
                </article>
            ))}
        </section>
    );
}
