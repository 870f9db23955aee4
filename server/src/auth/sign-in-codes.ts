import {
    MAX_SIGN_IN_ATTEMPTS,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_LIFETIME_MIN,
} from '@rubato/contract';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { ApiError, awaitUpstream } from '../http/api-error';

/** The SMTP error is not kept as a cause, because it quotes the address and would be logged. */
function rethrowDeliveryError(error: { command?: string; responseCode?: number }): never {
    if (error.command !== 'RCPT TO') throw error;
    const isPermanent = (error.responseCode ?? 0) >= 500;
    throw new ApiError(
        isPermanent ? 'undeliverableEmail' : 'upstreamUnavailable',
        `The mail server rejected the recipient with status ${error.responseCode}`,
    );
}

/** Replaces any earlier code. It never reads `users`, so it cannot reveal who has an account. */
export async function sendSignInCode(
    { db, secrets, mailer }: Context,
    email: string,
): Promise<void> {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await db('sign_in_codes')
        .insert({
            email_hash: secrets.hashText(email),
            code_hash: secrets.hashText(`${email}:${code}`),
            attempt_count: 0,
            expires_at: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MIN * 60_000),
        })
        .onConflict('email_hash')
        .merge();

    // Not a queued job, because a job's payload would store the code in plaintext.
    const delivery = mailer.sendMail({
        to: email,
        subject: 'Your Rubato sign-in code',
        text: [
            `Your Rubato sign-in code is ${code}.`,
            `It works once, for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
            'If you did not ask for it, you can ignore this email.',
        ].join('\n\n'),
    });
    await awaitUpstream('The mail server', delivery.catch(rethrowDeliveryError));
}

/** Returns whether `code` is valid for `email`. A valid code is deleted. */
export function redeemSignInCode(
    { db, secrets }: Context,
    email: string,
    code: string,
): Promise<boolean> {
    const emailKey = { email_hash: secrets.hashText(email) };
    return db.transaction(async (trx) => {
        // The update locks the row, so concurrent attempts are counted one after another.
        const activeCount = await trx('sign_in_codes')
            .where(emailKey)
            .where('expires_at', '>', new Date())
            .where('attempt_count', '<', MAX_SIGN_IN_ATTEMPTS)
            .increment('attempt_count');
        if (activeCount === 0) return false;

        const matchCount = await trx('sign_in_codes')
            .where({ ...emailKey, code_hash: secrets.hashText(`${email}:${code}`) })
            .delete();
        return matchCount === 1;
    });
}
