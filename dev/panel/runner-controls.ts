import type GUI from 'lil-gui';
import { DEFAULT_GOALS, getTargetSpeedMps } from '@/workout/goal';
import { RecordingPlayback } from '../browser/recording-playback';
import { parseRecording } from '../recordings/parse-recording';
import { createPermissionState } from '../stand-ins/fake-permissions';
import { addButton } from './add-button';
import type { DevContext } from './context';

const TIME_SCALES = { Stopped: 0, '1×': 1, '10×': 10, '60×': 60 };
const GPS_QUALITIES = { Perfect: 'none', 'Open sky': 'openSky', City: 'city', Indoors: 'indoors' };

function startSlowRun({ phone, services }: DevContext): void {
    Object.assign(phone.permissions.state, createPermissionState('granted'));
    phone.speedMps = 0.7 * getTargetSpeedMps(DEFAULT_GOALS.run);
    phone.clock.timeScale = 10;
    services.profile.updateProfile({ isOnboarded: true });
    services.musicPreview.stopPreview();
    void services.permissions.refreshState();
    void services.playlist
        .refreshSongs()
        .then(() => services.liveWorkout.startWorkout(DEFAULT_GOALS.run, null));
}

function createRecordingInput({ phone, services }: DevContext): HTMLInputElement {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: '.gpx,.csv',
    });
    input.addEventListener('change', async () => {
        const file = input.files?.[0];
        if (!file) return;
        try {
            const rows = parseRecording(await file.text());
            phone.recording = new RecordingPlayback(file.name, rows, () =>
                services.liveWorkout.finishWorkout(),
            );
        } catch (error) {
            services.toast.showToast(`${file.name}: ${(error as Error).message}`);
        }
        input.value = '';
    });
    return input;
}

export function addRunnerControls(panel: GUI, context: DevContext): void {
    const { phone } = context;
    const recordingInput = createRecordingInput(context);
    const status = {
        get source() {
            return phone.recording?.fileName ?? 'Simulator';
        },
    };

    addButton(panel, '▶ Hear the music slow', () => startSlowRun(context));
    const group = panel.addFolder('Runner');
    group.add(phone, 'speedMps', 0, 12).decimals(2).name('Speed (m/s)').listen();
    group.add(phone.runner, 'noiseName', GPS_QUALITIES).name('GPS quality').listen();
    group.add(phone, 'hasSignal').name('GPS signal').listen();
    group.add(phone.clock, 'timeScale', TIME_SCALES).name('Time').listen();
    addButton(group, 'Skip one minute', () => phone.clock.skipSeconds(60));
    group.add(status, 'source').name('Source').listen().disable();
    addButton(group, 'Load a GPX or CSV', () => recordingInput.click());
    addButton(group, 'Back to the simulator', () => (phone.recording = null));
}
