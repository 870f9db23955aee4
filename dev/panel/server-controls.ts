import type GUI from 'lil-gui';
import { controlClient, DEV_SERVER_URL } from '../browser/dev-server-client';
import type { Faults } from '../server/faults';
import type { SampleRunner } from '../server/sample-runners';
import type { DevContext } from './context';

const CODE_POLL_INTERVAL_MS = 1000;
const DELAYS_MS = { None: 0, '2 s': 2000, '12 s (times out)': 12_000 };

function addSignInCode(group: GUI): void {
    const mail = { code: '' };
    group.add(mail, 'code').name('Latest sign-in code').listen();
    setInterval(async () => {
        if (location.pathname !== '/sign-in') return;
        const response = await controlClient.get('/sign-in-code').catch(() => null);
        mail.code = response?.data?.code ?? '';
    }, CODE_POLL_INTERVAL_MS);
}

async function addFaultControls(group: GUI): Promise<void> {
    const { data: faults } = await controlClient.get<Faults>('/faults');
    [
        group.add(faults, 'delayMs', DELAYS_MS).name('Delay'),
        group.add(faults, 'isServerFailing').name('Server: HTTP 500'),
        group.add(faults, 'isDroppingResponses').name('Server: drop replies'),
        group.add(faults, 'isHealthServiceFailing').name('Health: HTTP 500'),
    ].forEach((control) => control.onChange(() => controlClient.patch('/faults', faults)));
}

async function addFriendCodes(group: GUI): Promise<void> {
    const { data: runners } = await controlClient.get<SampleRunner[]>('/sample-runners');
    const codes = group.addFolder('Friend codes').close();
    runners.forEach((runner) => codes.add(runner, 'friendCode').name(runner.displayName));
}

export function addServerControls(panel: GUI, { phone: { network } }: DevContext): void {
    const group = panel.addFolder(DEV_SERVER_URL ? 'Server' : 'Server: none, local-only');
    group
        .add({ isAirplaneMode: false }, 'isAirplaneMode')
        .name('Airplane mode')
        .onChange((isAirplaneMode: boolean) => network.setConnected(!isAirplaneMode));
    if (!DEV_SERVER_URL) return;

    addSignInCode(group);
    addFaultControls(group)
        .then(() => addFriendCodes(group))
        .catch(() => group.title('Server: unreachable'));
}
