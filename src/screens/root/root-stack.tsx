import { Stack } from 'expo-router';
import { useAppStore } from '@/hooks/use-app-store';

/** The app's state picks the screens that exist, so no Back or link can leave a workout. */
export function RootStack() {
    const isOnboarded = useAppStore('profile', (profile) => profile.isOnboarded);
    const status = useAppStore('liveWorkout', ({ snapshot }) => snapshot?.status);

    return (
        <Stack screenOptions={{ headerShown: false }}>
            <Stack.Protected guard={!status && isOnboarded}>
                <Stack.Screen name="(main)" />
            </Stack.Protected>
            <Stack.Protected guard={!status && !isOnboarded}>
                <Stack.Screen name="onboarding" />
            </Stack.Protected>
            <Stack.Protected guard={status !== undefined && status !== 'finished'}>
                <Stack.Screen name="workout" />
            </Stack.Protected>
            <Stack.Protected guard={status === 'finished'}>
                <Stack.Screen name="summary" />
            </Stack.Protected>
            <Stack.Protected guard={!status}>
                <Stack.Screen name="sign-in" />
            </Stack.Protected>
        </Stack>
    );
}
