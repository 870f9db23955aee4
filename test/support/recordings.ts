import { simulateRecording } from '../../dev/simulator/simulate-recording';

/** On pace at 3 m/s, and longer than any test recording. */
export const LONG_GOAL = { activity: 'run', targetDistanceM: 30_000, targetTimeS: 10_000 };

/** Each leg is `[speedMps, durationS]`. */
export function createRows(legs, options = {}) {
    return simulateRecording(
        legs.map(([speedMps, durationS]) => ({ speedMps, durationS })),
        options,
    );
}

export function addEvents(rows, eventsByTimeS) {
    return rows.map((row) => ({ ...row, event: eventsByTimeS[row.timeS] ?? row.event }));
}

export function changeFixes(rows, getChange) {
    return rows.map((row) => ({ ...row, fix: { ...row.fix, ...getChange(row.fix, row.timeS) } }));
}

export function removeRowsBetween(rows, afterS, beforeS) {
    return rows.filter(({ timeS }) => timeS <= afterS || timeS >= beforeS);
}

export function listEvents(result, kind) {
    return result.events.filter((event) => event.kind === kind);
}

export function listValues(result, kind) {
    return listEvents(result, kind).map((event) => event.value);
}
