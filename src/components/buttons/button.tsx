import type { LucideIcon } from 'lucide-react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import type { Theme } from '@/theme/tokens';

/** A button's label stays on one line, so it cannot follow the largest text sizes. */
export const BUTTON_MAX_FONT_SCALE = 1.3;

export interface ButtonProps {
    label: string;
    onPress: () => void;
    variant?: 'primary' | 'secondary' | 'destructive';
    size?: keyof Theme['controlHeight'];
    icon?: LucideIcon;
    isDisabled?: boolean;
    isLoading?: boolean;
}

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'medium',
    icon: Icon,
    isDisabled,
    isLoading,
}: ButtonProps) {
    // Paper drops Unistyles' styles in a browser, so it gets plain objects.
    const { theme } = useUnistyles();
    const { colors, typography } = theme;
    const [buttonColor, textColor] = {
        primary: [colors.primary, colors.onPrimary],
        secondary: [colors.control, colors.text],
        destructive: [colors.control, colors.red],
    }[variant];
    const font = {
        small: typography.captionStrong,
        medium: typography.label,
        large: typography.subheading,
    }[size];

    return (
        <PaperButton
            mode="contained"
            compact
            onPress={() => onPress()}
            disabled={isDisabled || isLoading}
            loading={isLoading}
            buttonColor={buttonColor}
            textColor={textColor}
            icon={Icon && (({ color }) => <Icon color={color} size={font.fontSize + 2} />)}
            maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
            style={{ borderRadius: theme.radius.pill }}
            contentStyle={{
                minHeight: theme.controlHeight[size],
                paddingHorizontal: theme.space.sm,
            }}
            labelStyle={font}
        >
            {label}
        </PaperButton>
    );
}
