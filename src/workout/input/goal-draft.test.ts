import { DEFAULT_GOALS, findPreset } from '../goal';
import {
    createGoalDraft,
    evaluateGoalDraft,
    setDraftDistance,
    setDraftTime,
    stepDraftTime,
} from './goal-draft';

const DRAFT = createGoalDraft(DEFAULT_GOALS.run, 'km');
const getTargetTimeS = (draft) => evaluateGoalDraft(draft, 'km').goal.targetTimeS;
const selectTenKm = (draft) => setDraftDistance(draft, { preset: findPreset(10_000) }, 'km');

test('a new distance proposes a time at the same pace', () => {
    expect(getTargetTimeS(selectTenKm(DRAFT))).toBe(3600);
});

test('a new distance keeps a time that the user typed', () => {
    expect(getTargetTimeS(selectTenKm(setDraftTime(DRAFT, { minutes: '45' })))).toBe(2700);
});

test('empty fields are zero, and minutes may exceed 59', () => {
    expect(getTargetTimeS(setDraftTime(DRAFT, { hours: '', minutes: '90', seconds: ' ' }))).toBe(
        5400,
    );
});

test('a time with a decimal is refused', () => {
    expect(evaluateGoalDraft(setDraftTime(DRAFT, { hours: ',5' }), 'km').timeError).toBe(
        'notWholeNumbers',
    );
});

test.each([
    [1, 1830],
    [-1, 1800],
])('a step of %d from 30:07 gives %d s', (direction, expectedS) => {
    expect(getTargetTimeS(stepDraftTime(setDraftTime(DRAFT, { seconds: '7' }), direction))).toBe(
        expectedS,
    );
});

test.each([
    [7500, 'km', '7.5'],
    [4828.032, 'mi', '3'],
    [4828.032, 'km', '3 mi'],
    [800, 'mi', '0.8 km'],
])('a remembered %d m reads back in %s as %j', (targetDistanceM, units, expected) => {
    expect(createGoalDraft({ ...DEFAULT_GOALS.run, targetDistanceM }, units).customDistance).toBe(
        expected,
    );
});
