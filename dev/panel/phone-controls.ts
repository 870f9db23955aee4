import type GUI from 'lil-gui';
import { addButton } from './add-button';
import type { DevContext } from './context';

const PERMISSION_STATUSES = ['undetermined', 'granted', 'denied'];

function resetApp(): void {
    // Registered last, so that it also clears what the simulated phone saves on its way out.
    window.addEventListener('pagehide', () => localStorage.clear());
    window.location.assign('/');
}

export function addPhoneControls(panel: GUI, { phone }: DevContext): void {
    const { audioSession } = phone;
    const switches = { isLocked: false, isInCall: false, hasHeadphones: true };
    const group = panel.addFolder('Phone');
    group
        .add(switches, 'isLocked')
        .name('Lock the phone')
        .onChange((isLocked: boolean) => phone.setLocked(isLocked));
    group
        .add(switches, 'isInCall')
        .name('In a call')
        .onChange((isInCall: boolean) =>
            audioSession.emitInterruption(isInCall ? 'callStarted' : 'callEnded'),
        );
    group
        .add(switches, 'hasHeadphones')
        .name('Headphones')
        .onChange((hasHeadphones: boolean) =>
            audioSession.emitInterruption(
                hasHeadphones ? 'headphonesConnected' : 'headphonesDisconnected',
            ),
        );
    addButton(group, 'Kill and reopen the app', () => window.location.assign('/'));
    addButton(group, 'Reinstall the app', resetApp);
}

export function addPermissionControls(panel: GUI, { phone, services }: DevContext): void {
    const { permissions } = phone;
    const group = panel.addFolder('Permissions').close();
    group.add(permissions, 'promptAnswer', ['granted', 'denied']).name('Answer to prompts');
    group.add(permissions.state, 'location', PERMISSION_STATUSES).name('Location').listen();
    group.add(permissions.state, 'backgroundLocation', PERMISSION_STATUSES).name('Always').listen();
    group
        .add(permissions.state, 'notifications', PERMISSION_STATUSES)
        .name('Notifications')
        .listen();
    group
        .add(permissions.state, 'musicLibrary', PERMISSION_STATUSES)
        .name('Music library')
        .listen();
    group.add(permissions.state, 'isLocationServiceOn').name('Location switch').listen();
    group.add(permissions.state, 'isLocationPrecise').name('Precise location').listen();
    group.onChange(() => services.permissions.refreshState());
}
