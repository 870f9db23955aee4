import type { LockScreenContent } from '@/ports/lock-screen';
import { FILLS, THEMES } from '@/theme/tokens';

export const TONE_COLORS: Record<LockScreenContent['tone'], string> = {
    onPace: FILLS.green,
    behind: FILLS.yellow,
    farBehind: FILLS.red,
    neutral: THEMES.dark.colors.text,
};
