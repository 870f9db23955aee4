import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';
import type GUI from 'lil-gui';
import { minBy } from 'es-toolkit/array';
import { getDistanceM } from '@/workout/geo';
import { createSampleHistory, PLACES, type Place } from '../sample-history';
import { addButton } from './add-button';
import type { DevContext } from './context';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const TIME_FORMAT = 'YYYY-MM-DD HH:mm';

function setLocalTime({ phone, services }: DevContext, text: string): void {
    const time = dayjs.utc(text.trim(), TIME_FORMAT, true);
    if (!time.isValid()) return services.toast.showToast(`Type the time as ${TIME_FORMAT}`);
    phone.clock.timeMs = time.subtract(phone.clock.utcOffsetMin, 'minute').valueOf();
}

function setPlace({ phone }: DevContext, { position, utcOffsetMin }: Place): void {
    phone.runner.position = position;
    phone.clock.utcOffsetMin = utcOffsetMin;
}

function loadSampleHistory({ phone, services }: DevContext): void {
    const samples = createSampleHistory(phone.clock.timeMs, () => phone.ports.ids.createUuid());
    if (samples.every(({ workout, track }) => services.history.addWorkout(workout, track)))
        services.toast.showToast(`Added ${samples.length} workouts to History`);
}

export function addHistoryControls(panel: GUI, context: DevContext): void {
    const { clock, runner } = context.phone;
    const status = {
        get localTime() {
            return dayjs.utc(clock.timeMs).add(clock.utcOffsetMin, 'minute').format(TIME_FORMAT);
        },
    };
    const inputs = {
        place: minBy(Object.values(PLACES), ({ position }) =>
            getDistanceM(position, runner.position),
        ),
        localTime: status.localTime,
    };

    const group = panel.addFolder('Date, place and history').close();
    group
        .add(inputs, 'place', PLACES)
        .name('Place')
        .onChange((place: Place) => setPlace(context, place));
    group.add(status, 'localTime').name('Local time').listen().disable();
    group
        .add(inputs, 'localTime')
        .name('Set the clock to')
        .onFinishChange((text: string) => setLocalTime(context, text));
    addButton(group, 'Load a sample history', () => loadSampleHistory(context));
}
