import type { WorkoutSummary } from './workout';

export const EDITABLE_FIELDS = ['title', 'notes'] as const;

/** Takes each text that `other` edited later. Returns `base` itself if there is none. */
export function mergeEdits(base: WorkoutSummary, other: WorkoutSummary): WorkoutSummary {
    let merged = base;
    for (const field of EDITABLE_FIELDS) {
        const timeField = `${field}UpdatedAt` as const;
        if (Date.parse(other[timeField]) > Date.parse(base[timeField])) {
            merged = { ...merged, [field]: other[field], [timeField]: other[timeField] };
        }
    }
    return merged;
}
