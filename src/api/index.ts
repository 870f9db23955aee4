import { configuredServicesSchema, loginResponseSchema } from '@rubato/contract';
import type { AxiosRequestConfig } from 'axios';
import type { Backend } from '@/ports/backend';
import { createAccountBackend } from './account-backend';
import { HttpClient } from './http-client';

/** Null if `serverUrl` is empty, which makes the app local-only. */
export function createBackend(
    serverUrl: string | undefined,
    adapter: AxiosRequestConfig['adapter'] = 'xhr',
): Backend | null {
    const baseURL = serverUrl?.trim();
    if (!baseURL) return null;

    const http = new HttpClient({ baseURL, adapter });
    return {
        fetchServices: () => http.requestJson(configuredServicesSchema, { url: '/services' }),
        requestSignInCode: (email) =>
            http.requestNoContent({ method: 'POST', url: '/auth/code', data: { email } }),
        signIn: (email, code) =>
            http.requestJson(loginResponseSchema, {
                method: 'POST',
                url: '/auth/login',
                data: { email, code },
            }),
        sendFeedback: (data) => http.requestNoContent({ method: 'POST', url: '/feedback', data }),
        bindToken(token) {
            const headers = { Authorization: `Bearer ${token}` };
            return createAccountBackend(new HttpClient({ baseURL, adapter, headers }));
        },
    };
}
