import { createTransport } from 'nodemailer';
import type { Config } from './config/config';
import { UPSTREAM_TIMEOUT_MS } from './upstream';

export function createMailer({ SMTP_URL, MAIL_FROM }: Config) {
    return createTransport(
        {
            url: SMTP_URL,
            dnsTimeout: UPSTREAM_TIMEOUT_MS,
            connectionTimeout: UPSTREAM_TIMEOUT_MS,
            greetingTimeout: UPSTREAM_TIMEOUT_MS,
            socketTimeout: UPSTREAM_TIMEOUT_MS,
        },
        { from: MAIL_FROM },
    );
}
export type Mailer = ReturnType<typeof createMailer>;
