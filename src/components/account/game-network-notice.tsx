import { useAppStore } from '@/hooks/use-app-store';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { Notice } from '../feedback/notice';

/** Shown only if both this build and the server have the phone's game network. */
export function GameNetworkNotice({ isHiddenOnceConnected }: { isHiddenOnceConnected?: boolean }) {
    const { leaderboards } = useServices();
    const { account, services } = useAppStore('account', (state) => state);
    const { isPending, runRequest } = useRequest();
    const network = leaderboards.gameNetworkName;
    if (!account || !network || !services?.gameNetworks.includes(network)) return null;

    const isConnected = account.gameNetworks.includes(network);
    if (isConnected && isHiddenOnceConnected) return null;

    const toggleConnection = () =>
        isConnected
            ? leaderboards.disconnectGameNetwork(network)
            : leaderboards.connectGameNetwork();
    return (
        <Notice
            severity="info"
            title={t(`leaderboards.gameNetwork.names.${network}`)}
            body={t(`leaderboards.gameNetwork.${isConnected ? 'connected' : 'prompt'}`)}
            action={{
                label: t(`leaderboards.gameNetwork.${isConnected ? 'disconnect' : 'connect'}`),
                isLoading: isPending,
                onPress: () => runRequest(toggleConnection),
            }}
        />
    );
}
