import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Providers } from './providers';
import { RootStack } from './root-stack';
import { useThemeSetting } from './use-theme-setting';

export function RootLayout() {
    const scheme = useThemeSetting();
    const [areFontsLoaded, fontError] = useFonts({
        Inter_400Regular,
        Inter_600SemiBold,
        Inter_800ExtraBold,
    });
    const isReady = areFontsLoaded || fontError !== null;

    useEffect(() => {
        if (isReady) hideSplashScreen();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <Providers>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            <RootStack />
        </Providers>
    );
}
