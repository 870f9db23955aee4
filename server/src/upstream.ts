/** Shorter than the app's 10 s timeout, so that the app gets an answer when a service hangs. */
export const UPSTREAM_TIMEOUT_MS = 7000;

/** Follows no redirect, so a request reaches only the host that the operator configured. */
export async function fetchUpstream(url: string | URL, init: RequestInit = {}) {
    const response = await fetch(url, {
        ...init,
        redirect: 'manual',
        signal: AbortSignal.timeout(UPSTREAM_TIMEOUT_MS),
    });
    // Reading the body releases the connection.
    const body = Buffer.from(await response.arrayBuffer());
    return { ok: response.ok, status: response.status, body };
}
type UpstreamResponse = Awaited<ReturnType<typeof fetchUpstream>>;

export class UpstreamStatusError extends Error {
    override readonly name = 'UpstreamStatusError';
    readonly status: number;

    constructor(serviceName: string, status: number) {
        super(`${serviceName} responded with HTTP ${status}`);
        this.status = status;
    }
}

export function assertSuccess(response: UpstreamResponse, serviceName: string): void {
    if (!response.ok) throw new UpstreamStatusError(serviceName, response.status);
}
