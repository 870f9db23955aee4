import { z } from 'zod';

/** From best to worst. `none` means that nothing was queued. */
const SEND_STATUSES = ['none', 'sent', 'pending', 'failed'] as const;
export type SendStatus = (typeof SEND_STATUSES)[number];

export const sendStatusSchema = z.enum(SEND_STATUSES).default('none');

export function getWorseStatus(first: SendStatus, second: SendStatus): SendStatus {
    return SEND_STATUSES.indexOf(first) > SEND_STATUSES.indexOf(second) ? first : second;
}

export function isUnsent(status: SendStatus): boolean {
    return status === 'pending' || status === 'failed';
}
