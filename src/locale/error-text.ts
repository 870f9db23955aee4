import { getErrorCode } from '@/ports/backend';
import { t } from '.';
import { sync } from './en/sync';

function hasOwnText(code: string | null): code is keyof typeof sync.errors {
    return code !== null && code in sync.errors;
}

/** Words a failed request for the user. */
export function getErrorText(error: unknown): string {
    const code = getErrorCode(error);
    return t(`sync.errors.${hasOwnText(code) ? code : 'other'}`);
}
