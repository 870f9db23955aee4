import type { Tone } from '@/locale/live-text';
import type { Theme } from '@/theme/tokens';

export function getToneFill({ fills, colors }: Theme, tone: Tone): string {
    return {
        onPace: fills.green,
        behind: fills.yellow,
        farBehind: fills.red,
        neutral: colors.control,
    }[tone];
}
