import type { FeedbackRequest } from '@rubato/contract';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { sanitizeText } from '../database/text';
import { enqueueJob } from '../jobs/queue';

export function storeFeedback(
    db: Knex,
    userId: string | null,
    { id, text, log, createdAt }: FeedbackRequest,
): Promise<void> {
    return db.transaction(async (trx) => {
        const insertedRows = await trx('feedback')
            .insert({
                id,
                user_id: userId,
                text: sanitizeText(text),
                log: log ? sanitizeText(log) : null,
                created_at: new Date(createdAt),
            })
            .onConflict('id')
            .ignore()
            .returning('id');
        if (insertedRows.length > 0) await enqueueJob(trx, 'mailFeedback', { feedbackId: id });
    });
}

/** The user's text goes only into a plain-text body, never into a header or HTML. */
export async function mailFeedback(
    { db, mailer, config }: Context,
    feedbackId: string,
): Promise<void> {
    const feedback = await db('feedback')
        .leftJoin('users', 'users.id', 'feedback.user_id')
        .where('feedback.id', feedbackId)
        .first('text', 'log', 'email');
    // The row is gone if the account was deleted before this job ran.
    if (!feedback) return;
    await mailer.sendMail({
        to: config.FEEDBACK_TO ?? config.MAIL_FROM,
        replyTo: feedback.email ?? undefined,
        subject: `Rubato feedback ${feedbackId}`,
        text: feedback.text,
        attachments: feedback.log ? [{ filename: 'log.txt', content: feedback.log }] : [],
    });
}
