import type { AchievementCode } from '@rubato/contract';
import type { LucideIcon } from 'lucide-react-native';
import Globe from 'lucide-react-native/icons/globe';
import Medal from 'lucide-react-native/icons/medal';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';

export const ACHIEVEMENT_ICONS: Record<AchievementCode, LucideIcon> = {
    nightOwl: Moon,
    earlyBird: Sunrise,
    globetrotter: Globe,
    century: Medal,
};
