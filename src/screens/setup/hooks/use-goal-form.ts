import type { Activity } from '@rubato/contract';
import { useState } from 'react';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import type { DistancePreset } from '@/workout/goal';
import {
    createGoalDraft,
    evaluateGoalDraft,
    setDraftDistance,
    setDraftTime,
    stepDraftTime,
    type GoalDraft,
    type TimeFields,
} from '@/workout/input/goal-draft';

export function useGoalForm() {
    const { profile } = useServices();
    const units = useAppStore('profile', (state) => state.units);
    const [activity, setActivity] = useState<Activity>(
        useAppStore('profile', (state) => state.activity),
    );
    // A bare custom distance means something else in other units, so they are part of the key.
    const [drafts, setDrafts] = useState<Record<string, GoalDraft>>({});
    const key = `${activity}.${units}`;
    const draft = drafts[key] ?? createGoalDraft(profile.getLastGoal(activity), units);
    const setDraft = (next: GoalDraft) => setDrafts({ ...drafts, [key]: next });

    return {
        draft,
        units,
        ...evaluateGoalDraft(draft, units),
        setActivity,
        setPreset: (preset: DistancePreset | null) =>
            setDraft(setDraftDistance(draft, { preset }, units)),
        setCustomDistance: (customDistance: string) =>
            setDraft(setDraftDistance(draft, { customDistance }, units)),
        setTime: (time: Partial<TimeFields>) => setDraft(setDraftTime(draft, time)),
        stepTime: (direction: 1 | -1) => setDraft(stepDraftTime(draft, direction)),
    };
}

export type GoalForm = ReturnType<typeof useGoalForm>;
