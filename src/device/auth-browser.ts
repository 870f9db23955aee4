import { openAuthSessionAsync } from 'expo-web-browser';
import type { AuthBrowser } from '@/ports/system';

/** Fixed, because the server and the health service accept only a URL that they have on record. */
const REDIRECT_URL = 'rubato://health-link';

export function createAuthBrowser(): AuthBrowser {
    return {
        getRedirectUrl: () => REDIRECT_URL,
        async openAuthSession(url) {
            const result = await openAuthSessionAsync(url, REDIRECT_URL);
            return result.type === 'success' ? result.url : null;
        },
    };
}
