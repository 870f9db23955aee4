import { clamp } from '@/utils/math';

/** Fills that carry pace. They are the same in both schemes, and take `onFill` as text. */
export const FILLS = {
    green: '#a3e635',
    yellow: '#fbbf24',
    red: '#f87171',
    onFill: '#0a0a0a',
} as const;

const darkColors = {
    page: '#0a0a0a',
    card: '#171717',
    control: '#262626',
    tabBar: '#101010',
    border: '#404040',
    text: '#fafafa',
    textMuted: '#a3a3a3',
    primary: '#ffffff',
    onPrimary: '#0a0a0a',
    onFill: FILLS.onFill,
    backdrop: 'rgba(0, 0, 0, 0.7)',
    green: FILLS.green as string,
    yellow: FILLS.yellow as string,
    red: FILLS.red as string,
};

const lightColors: typeof darkColors = {
    page: '#ffffff',
    card: '#f5f5f5',
    control: '#e5e5e5',
    tabBar: '#fafafa',
    border: '#d4d4d4',
    text: '#0a0a0a',
    textMuted: '#595959',
    primary: '#0a0a0a',
    onPrimary: '#ffffff',
    onFill: FILLS.onFill,
    backdrop: 'rgba(0, 0, 0, 0.45)',
    green: '#4d7c0f',
    yellow: '#b45309',
    red: '#b91c1c',
};

/** One family per weight, because Android cannot pick a weight within a custom family. */
export const FONTS = {
    regular: 'Inter_400Regular',
    semibold: 'Inter_600SemiBold',
    extrabold: 'Inter_800ExtraBold',
} as const;

const typography = {
    display: { fontFamily: FONTS.extrabold, fontSize: 56, lineHeight: 64, letterSpacing: -2 },
    title: { fontFamily: FONTS.extrabold, fontSize: 34, lineHeight: 41, letterSpacing: -1 },
    heading: { fontFamily: FONTS.extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
    subheading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24, letterSpacing: 0 },
    label: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
    body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22, letterSpacing: 0 },
    captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
    caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20, letterSpacing: 0 },
    tab: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const;

/** Text follows the system's size up to 200%, except that text already large grows less. */
export function getMaxFontScale(fontSize: number): number {
    return clamp(34 / fontSize, 1, 2);
}

const sharedTokens = {
    fills: FILLS,
    typography,
    space: { xs: 4, sm: 8, md: 12, gutter: 16, card: 20, lg: 24, xl: 32 },
    radius: { tile: 12, field: 20, card: 32, pill: 999 },
    controlHeight: { small: 44, medium: 56, large: 64 },
    pressedOpacity: 0.7,
} as const;

export type ColorScheme = 'dark' | 'light';
export type Theme = typeof sharedTokens & { colorScheme: ColorScheme; colors: typeof darkColors };
export type ColorName = keyof Theme['colors'];

export const THEMES: Record<ColorScheme, Theme> = {
    dark: { ...sharedTokens, colorScheme: 'dark', colors: darkColors },
    light: { ...sharedTokens, colorScheme: 'light', colors: lightColors },
};
