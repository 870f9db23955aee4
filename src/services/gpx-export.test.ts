import { parseGpx } from '../../dev/recordings/parse-gpx';
import { replayRecording } from '../../dev/replay/replay-recording';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';
import { addEvents, createRows, LONG_GOAL, removeRowsBetween } from '../../test/support/recordings';

const CITY = { route: 'blocks', noise: 'city' };
const STEADY_ROWS = createRows([[3, 600]], CITY);
const MILE_GOAL = { activity: 'run', targetDistanceM: 1609.344, targetTimeS: 540 };

async function recordAndShare(phone, rows, goal = LONG_GOAL) {
    const finished = await replayRecording(rows, { phone, goal });
    phone.services.summary.saveWorkout(finished);
    await phone.services.gpxExport.shareWorkout(finished.workout);
    return finished.workout;
}

test.each([
    ['ends at its target', STEADY_ROWS, MILE_GOAL],
    ['has a manual pause', addEvents(STEADY_ROWS, { 200: 'pause', 300: 'resume' }), LONG_GOAL],
    [
        'has an auto-pause',
        createRows(
            [
                [3, 300],
                [0, 90],
                [3, 300],
            ],
            CITY,
        ),
        LONG_GOAL,
    ],
    ['loses its signal', removeRowsBetween(STEADY_ROWS, 200, 290), LONG_GOAL],
    ['has no receiver speed', createRows([[3, 600]], { ...CITY, hasSpeed: false }), LONG_GOAL],
])('the GPX of a workout that %s replays to within 0.5%', async (_description, rows, goal) => {
    const phone = new VirtualPhone();
    const original = await recordAndShare(phone, rows, goal);

    const { workout } = await replayRecording(parseGpx(phone.sharedFiles[0].content), { goal });

    expect(Math.abs(workout.distanceM / original.distanceM - 1)).toBeLessThan(0.005);
    expect(Math.abs(workout.movingTimeS / original.movingTimeS - 1)).toBeLessThan(0.005);
});

test('the file is named after the activity and its start', async () => {
    const phone = new VirtualPhone();
    await recordAndShare(phone, createRows([[3, 10]]));
    expect(phone.sharedFiles).toMatchObject([
        { name: 'rubato-run-2027-03-06-0900.gpx', mimeType: 'application/gpx+xml' },
    ]);
});

test('a share sheet that fails is reported in a toast', async () => {
    const shareFile = () => Promise.reject(new Error('No space left on device'));
    const phone = new VirtualPhone({ fileSharer: { shareFile } });
    await recordAndShare(phone, createRows([[3, 10]]));
    expect(phone.services.stores.toast.getState().message).toMatch(/Couldn’t share/);
});
