import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { useAppStore } from '@/hooks/use-app-store';
import type { ColorScheme } from '@/theme/tokens';

/** Applies the user's theme setting, and returns the scheme in effect. */
export function useThemeSetting(): ColorScheme {
    const setting = useAppStore('profile', (profile) => profile.theme);
    const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
    const scheme = setting === 'system' ? systemScheme : setting;
    useLayoutEffect(() => UnistylesRuntime.setTheme(scheme), [scheme]);
    return scheme;
}
