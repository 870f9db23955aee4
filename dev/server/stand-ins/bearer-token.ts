import type { Request } from 'express';

export function getBearerToken(request: Pick<Request, 'headers'>): string {
    return request.headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
}
