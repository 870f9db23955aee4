import { randomUUID } from 'node:crypto';
import { createSampleWorkout } from '../../../dev/sample-history';

const GOAL = { activity: 'run', targetDistanceM: 2500, targetTimeS: 1000 };

/** Stores a steady 2.5 km run against a goal of 16:40, without going through the screens. */
export async function addSavedWorkout(app, { startedAt = '2027-03-05T08:00:00Z', ...plan } = {}) {
    const sample = createSampleWorkout(randomUUID(), Date.parse(startedAt), {
        goal: GOAL,
        paceRatio: 1,
        paceVariation: 0,
        ...plan,
    });
    await app.page.evaluate((json) => {
        const { workout, track } = JSON.parse(json);
        window.rubato.services.history.addWorkout(workout, track);
    }, JSON.stringify(sample));
}

export function getWorkoutRows(app) {
    return app.root.getByTestId('workout-row').filter({ visible: true });
}

export async function openNewestWorkout(app) {
    await app.openTab('History');
    await getWorkoutRows(app).first().click();
}
