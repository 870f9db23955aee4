import { StyleSheet } from 'react-native-unistyles';
import { THEMES, type Theme } from './tokens';

declare module 'react-native-unistyles' {
    interface UnistylesThemes {
        dark: Theme;
        light: Theme;
    }
}

StyleSheet.configure({ themes: THEMES, settings: { initialTheme: 'dark' } });
