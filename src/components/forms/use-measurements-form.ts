import { useState } from 'react';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { convertWeight, parseWeight } from '@/workout/input/parse-weight';

/** A draft of the weight and the units. Nothing is stored before `submitForm`. */
export function useMeasurementsForm(initialWeightText: string | null = null) {
    const { profile } = useServices();
    const stored = useAppStore('profile', (state) => state);
    const [units, setUnits] = useState(stored.units);
    const [weightUnit, setWeightUnit] = useState(stored.weightUnit);
    // A change of unit converts the stored weight, but leaves a typed number as it is.
    const [typedWeight, setTypedWeight] = useState(initialWeightText);
    const [failedSubmitCount, setFailedSubmitCount] = useState(0);
    const weight =
        typedWeight === null
            ? { value: stored.weightKg, error: null }
            : parseWeight(typedWeight, weightUnit);

    /** False if the weight is invalid, in which case its error shows from then on. */
    function submitForm(): boolean {
        if (weight.value === null) {
            setFailedSubmitCount(failedSubmitCount + 1);
            return false;
        }
        profile.updateProfile({ units, weightUnit, weightKg: weight.value });
        return true;
    }

    return {
        units,
        weightUnit,
        weightText: typedWeight ?? String(convertWeight(stored.weightKg, weightUnit)),
        weightError: failedSubmitCount > 0 ? weight.error : null,
        failedSubmitCount,
        hasChanges:
            units !== stored.units ||
            weightUnit !== stored.weightUnit ||
            weight.value !== stored.weightKg,
        setUnits,
        setWeightUnit,
        setWeightText: setTypedWeight,
        submitForm,
    };
}

export type MeasurementsForm = ReturnType<typeof useMeasurementsForm>;
