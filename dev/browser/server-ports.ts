import type { Ports } from '@/ports';
import type { FakeNetwork } from '../stand-ins/fake-system';

export function createServerPorts(
    network: FakeNetwork,
): Pick<Ports, 'authBrowser' | 'gameNetwork'> {
    return {
        authBrowser: { getRedirectUrl: () => location.origin, openAuthSession: async () => null },
        gameNetwork: null,
    };
}
