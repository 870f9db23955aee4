import { z } from 'zod';

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_FEEDBACK_LOG_LENGTH = 20_000;

export const feedbackTextSchema = z
    .string()
    .trim()
    .min(MIN_FEEDBACK_LENGTH)
    .max(MAX_FEEDBACK_LENGTH);

export const feedbackRequestSchema = z.object({
    /** A repeat with the same id is ignored. */
    id: z.uuid(),
    text: feedbackTextSchema,
    createdAt: z.iso.datetime(),
    log: z.string().max(MAX_FEEDBACK_LOG_LENGTH).optional(),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
