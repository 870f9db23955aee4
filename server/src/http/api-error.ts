import { API_ERROR_STATUSES, type ApiErrorCode } from '@rubato/contract';

export class ApiError extends Error {
    override readonly name = 'ApiError';
    readonly code: ApiErrorCode;
    readonly status: number;
    readonly retryAfterS?: number;

    constructor(
        code: ApiErrorCode,
        message: string,
        options: ErrorOptions & { retryAfterS?: number } = {},
    ) {
        super(message, options);
        this.code = code;
        this.status = API_ERROR_STATUSES[code];
        this.retryAfterS = options.retryAfterS;
    }
}

/** Reports any unexpected failure of `operation` as an outage of that service. */
export async function awaitUpstream<Result>(
    serviceName: string,
    operation: PromiseLike<Result>,
): Promise<Result> {
    try {
        return await operation;
    } catch (cause) {
        if (cause instanceof ApiError) throw cause;
        throw new ApiError('upstreamUnavailable', `${serviceName} is unavailable`, { cause });
    }
}

export function requireService<Settings>(settings: Settings | null, serviceName: string): Settings {
    if (settings === null)
        throw new ApiError('serviceNotConfigured', `${serviceName} is not configured`);
    return settings;
}
