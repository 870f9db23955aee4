import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../loopback';

/** An SMTP server that keeps its messages in memory. */
export async function startMailCatcher() {
    const messages: Email[] = [];
    const behavior = { isRejecting: false };
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        onMailFrom: (_address, _session, callback) =>
            callback(behavior.isRejecting ? new Error('Simulated outage') : null),
        onRcptTo: ({ address }, _session, callback) =>
            callback(address.endsWith('.invalid') ? new Error('Unknown recipient') : null),
        onData(stream, _session, callback) {
            buffer(stream)
                .then((source) => PostalMime.parse(source))
                .then((message) => messages.push(message))
                .then(() => callback(), callback);
        },
    });
    await new Promise<void>((resolve) => smtpServer.listen(0, LOOPBACK_HOST, resolve));

    return {
        url: `smtp://${LOOPBACK_HOST}:${(smtpServer.server.address() as AddressInfo).port}`,
        messages,
        behavior,
        /** The latest code sent to `address`, or to anyone if it is omitted. */
        findLatestSignInCode(address?: string): { email: string; code: string } | null {
            for (const message of messages.toReversed()) {
                const email = message.to?.[0]?.address;
                const code = message.text?.match(/sign-in code is (\d+)/)?.[1];
                if (!email || !code) continue;
                if (!address || email === address.trim().toLowerCase()) return { email, code };
            }
            return null;
        },
        stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
    };
}
export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;
