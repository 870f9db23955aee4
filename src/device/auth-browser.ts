import { APP_REDIRECT_URL } from '@rubato/contract';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '@/ports/system';

export function createAuthBrowser(): AuthBrowser {
    return {
        getRedirectUrl: () => APP_REDIRECT_URL,
        async openAuthSession(url) {
            const result = await openAuthSessionAsync(url, APP_REDIRECT_URL);
            return result.type === 'success' ? result.url : null;
        },
    };
}
