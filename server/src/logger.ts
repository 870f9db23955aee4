import pino, { type DestinationStream, type Logger } from 'pino';

/** An allowlist: pg and OAuth errors carry row values and response bodies in other fields. */
export function serializeError({
    name,
    message,
    code,
    stack,
    cause,
}: NodeJS.ErrnoException): object {
    // A SyntaxError's message quotes the text that failed to parse.
    const isCauseLoggable = cause instanceof Error && !(cause instanceof SyntaxError);
    return {
        name,
        message,
        code,
        stack,
        cause: isCauseLoggable ? serializeError(cause) : undefined,
    };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
    return pino({ level, serializers: { err: serializeError } }, destination);
}
