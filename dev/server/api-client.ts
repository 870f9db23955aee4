import { loginResponseSchema } from '@rubato/contract';
import type { MailCatcher } from './stand-ins/mail-catcher';

/** Resolves for every HTTP status. */
export function createApiClient(baseUrl: string, headers: Record<string, string> = {}) {
    const bindMethod = (method: string) => async (path: string, requestBody?: unknown) => {
        const response = await fetch(baseUrl + path, {
            method,
            headers: { 'Content-Type': 'application/json', ...headers },
            body: JSON.stringify(requestBody),
        });
        const text = await response.text();
        const body: unknown = text ? JSON.parse(text) : null;
        return { status: response.status, headers: response.headers, body };
    };
    return {
        get: bindMethod('GET'),
        post: bindMethod('POST'),
        patch: bindMethod('PATCH'),
        delete: bindMethod('DELETE'),
    };
}

/** Signs in as a user does, with the code from the mail. */
export async function signInByMail(baseUrl: string, mail: MailCatcher, email: string) {
    const anonymous = createApiClient(baseUrl);
    await anonymous.post('/auth/code', { email });
    const code = mail.findLatestSignInCode(email)?.code;
    const { body } = await anonymous.post('/auth/login', { email, code });
    const { token, account } = loginResponseSchema.parse(body);
    return { token, account, ...createApiClient(baseUrl, { Authorization: `Bearer ${token}` }) };
}
export type SignedInClient = Awaited<ReturnType<typeof signInByMail>>;
