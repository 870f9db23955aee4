// Importing MD3DarkTheme or MD3LightTheme would put all of Paper in the bundle.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { FONTS, type Theme } from './tokens';

/** Maps our tokens onto every colour role that Paper's components draw with. */
export function createPaperTheme({ colors, colorScheme }: Theme): MD3Theme {
    const { card, control, text, textMuted, primary, onPrimary } = colors;
    return {
        ...DefaultTheme,
        dark: colorScheme === 'dark',
        fonts: configureFonts({
            config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
        }),
        colors: {
            ...DefaultTheme.colors,
            primary,
            onPrimary,
            primaryContainer: control,
            onPrimaryContainer: text,
            secondary: primary,
            onSecondary: onPrimary,
            secondaryContainer: control,
            onSecondaryContainer: text,
            background: colors.page,
            onBackground: text,
            surface: card,
            onSurface: text,
            surfaceVariant: control,
            onSurfaceVariant: textMuted,
            surfaceDisabled: control,
            onSurfaceDisabled: textMuted,
            inverseSurface: primary,
            inverseOnSurface: onPrimary,
            inversePrimary: onPrimary,
            error: colors.red,
            outline: colors.border,
            outlineVariant: control,
            backdrop: colors.backdrop,
            elevation: {
                level0: 'transparent',
                level1: card,
                level2: card,
                level3: card,
                level4: card,
                level5: card,
            },
        },
    };
}
