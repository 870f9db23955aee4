import type { Backend } from '@/ports/backend';

export interface BackendCall {
    name: string;
    args: unknown[];
}

export type Interceptor = (call: BackendCall, proceed: () => Promise<unknown>) => Promise<unknown>;

/** Routes every request of `backend`, signed in or not, through `interceptor`. */
export function interceptBackend(backend: Backend, interceptor: Interceptor): Backend {
    function wrapMethods<Target extends object>(target: Target): Target {
        const entries = Object.entries(target).map(([name, method]) => [
            name,
            (...args: unknown[]) => interceptor({ name, args }, () => method(...args)),
        ]);
        return Object.fromEntries(entries);
    }
    return { ...wrapMethods(backend), bindToken: (token) => wrapMethods(backend.bindToken(token)) };
}
