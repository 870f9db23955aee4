import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import { Toast } from '@/components/feedback/toast';
import { createPaperTheme } from '@/theme/paper';

export function Providers({ children }: { children: ReactNode }) {
    const { theme } = useUnistyles();
    const base = theme.colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const navigationTheme = { ...base, colors: { ...base.colors, background: theme.colors.page } };

    return (
        <GestureHandlerRootView>
            <KeyboardProvider>
                <PaperProvider theme={createPaperTheme(theme)}>
                    <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
                    <Toast />
                </PaperProvider>
            </KeyboardProvider>
        </GestureHandlerRootView>
    );
}
