import type { Account } from '@rubato/contract';
import { useAppStore } from './use-app-store';

export function useAccount(): Account | null {
    return useAppStore('account', (state) => state.account);
}

export function useLocalWorkoutCount(): number {
    return useAppStore(
        'history',
        ({ workouts }) => workouts.filter(({ userId }) => !userId).length,
    );
}

export interface HealthLink {
    serviceName: string;
    state: 'unlinked' | 'linked' | 'expired';
}

/** Null unless the user is signed in and the server has a health service. */
export function useHealthLink(): HealthLink | null {
    const { account, services, isHealthLinkExpired } = useAppStore('account', (state) => state);
    const healthLinked = useAppStore('profile', (profile) => profile.healthLinked);
    if (!account || !services?.health) return null;

    const serviceName = services.health.name;
    if (!healthLinked) return { serviceName, state: 'unlinked' };
    return { serviceName, state: isHealthLinkExpired ? 'expired' : 'linked' };
}
