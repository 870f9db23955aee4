import type { Activity, WorkoutSummary } from '@rubato/contract';

const ACTIVITY_ANSWERS: Record<Activity, [code: string, text: string]> = {
    run: ['LA11836-6', 'Running'],
    jog: ['LA11835-8', 'Jogging'],
    walk: ['LA11834-1', 'Walking'],
    cycle: ['LA11837-4', 'Bicycling'],
};

function createLoincConcept(code: string, text: string) {
    return { coding: [{ system: 'http://loinc.org', code }], text };
}

function createComponent(code: string, text: string, value: number, unit: string) {
    return {
        code: createLoincConcept(code, text),
        valueQuantity: {
            value: Number(value.toFixed(3)),
            unit,
            system: 'http://unitsofmeasure.org',
            code: unit,
        },
    };
}

export function createIdentifier(workoutId: string) {
    return { system: 'urn:ietf:rfc:3986', value: `urn:uuid:${workoutId.toLowerCase()}` };
}

/** A FHIR R4 Observation. It holds no position, title or notes. */
export function createObservation(workout: WorkoutSummary, patientId: string) {
    const categorySystem = 'http://terminology.hl7.org/CodeSystem/observation-category';
    return {
        resourceType: 'Observation',
        identifier: [createIdentifier(workout.id)],
        status: 'final',
        category: [{ coding: [{ system: categorySystem, code: 'activity' }] }],
        code: createLoincConcept('73985-4', 'Exercise activity'),
        subject: { reference: `Patient/${patientId}` },
        effectivePeriod: { start: workout.startedAt, end: workout.endedAt },
        valueCodeableConcept: createLoincConcept(...ACTIVITY_ANSWERS[workout.activity]),
        component: [
            createComponent('55411-3', 'Exercise duration', workout.movingTimeS / 60, 'min'),
            createComponent('55412-1', 'Exercise distance', workout.distanceM / 1000, 'km'),
            createComponent('55424-6', 'Calories burned', Math.round(workout.calories), 'kcal'),
        ],
    };
}
