import { router } from 'expo-router';

/** A screen opened from a link has nothing behind it, and goes to Home instead. */
export function navigateBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace('/');
}
