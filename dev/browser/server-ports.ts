import { createBackend } from '@/api';
import type { Ports } from '@/ports';
import type { GameNetwork } from '@/ports/game-network';
import type { AuthBrowser } from '@/ports/system';
import type { FakeNetwork } from '../stand-ins/fake-system';
import { createPhoneAdapter } from '../stand-ins/phone-networking';
import { controlClient, DEV_SERVER_URL } from './dev-server-client';

const PLAYER_NAME_KEY = 'dev.playerName';

/** A dialog with a frame stands in for the system's browser sheet. */
const authBrowser: AuthBrowser = {
    getRedirectUrl: () => `${DEV_SERVER_URL}/dev/auth-return`,
    openAuthSession(url) {
        const dialog = document.body.appendChild(document.createElement('dialog'));
        dialog.innerHTML = `
            <iframe title="Browser" width="260" height="360"></iframe>
            <form method="dialog"><button>Close</button></form>`;
        dialog.querySelector('iframe')!.src = url;
        dialog.showModal();

        function handleMessage({ origin, data }: MessageEvent): void {
            if (origin === DEV_SERVER_URL) dialog.close(data.callbackUrl);
        }
        window.addEventListener('message', handleMessage);
        return new Promise((resolve) => {
            dialog.addEventListener('close', () => {
                window.removeEventListener('message', handleMessage);
                dialog.remove();
                resolve(dialog.returnValue || null);
            });
        });
    },
};

/** Each simulated phone has its own player. */
const gameNetwork: GameNetwork = {
    name: 'playGames',
    async requestProof() {
        const playerName = localStorage.getItem(PLAYER_NAME_KEY) ?? crypto.randomUUID();
        localStorage.setItem(PLAYER_NAME_KEY, playerName);
        const body = { network: gameNetwork.name, playerName };
        return (await controlClient.post('/game-network-proof', body)).data;
    },
};

export function createServerPorts(
    network: FakeNetwork,
): Pick<Ports, 'authBrowser' | 'backend' | 'gameNetwork'> {
    return {
        authBrowser,
        backend: createBackend(DEV_SERVER_URL, createPhoneAdapter(network)),
        gameNetwork,
    };
}
