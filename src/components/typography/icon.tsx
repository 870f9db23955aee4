import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { ColorName } from '@/theme/tokens';

interface IconProps {
    icon: LucideIcon;
    color?: ColorName;
    size?: number;
}

/** Decorative: the control around it carries the label. */
export function Icon({ icon: Glyph, color = 'text', size = 20 }: IconProps) {
    const { theme } = useUnistyles();
    return (
        <View aria-hidden>
            <Glyph color={theme.colors[color]} size={size} />
        </View>
    );
}
