import { APP_REDIRECT_URL } from '@rubato/contract';

/** The auth session handles the health service's redirect, so the router must not follow it. */
export function redirectSystemPath({ path }: { path: string }): string | null {
    return path.startsWith(APP_REDIRECT_URL) ? null : path;
}
