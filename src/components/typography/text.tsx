import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { getMaxFontScale, THEMES, type ColorName, type Theme } from '@/theme/tokens';

export type TextVariant = keyof Theme['typography'];

export interface TextProps extends NativeTextProps {
    variant?: TextVariant;
    color?: ColorName;
    /** Gives every digit the same width, so that changing figures do not shift. */
    isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', isTabular, style, ...props }: TextProps) {
    return (
        <NativeText
            maxFontSizeMultiplier={getMaxFontScale(THEMES.dark.typography[variant].fontSize)}
            style={[styles.text(variant, color), isTabular && styles.tabular, style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    text: (variant: TextVariant, color: ColorName) => ({
        ...theme.typography[variant],
        color: theme.colors[color],
    }),
    tabular: { fontVariant: ['tabular-nums'] },
}));
