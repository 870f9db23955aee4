import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { t } from '@/locale';
import { convertWeight } from '@/workout/input/parse-weight';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/workout/profile';
import { UNITS, WEIGHT_UNITS } from '@/workout/units';
import { ChipGroup } from './chip-group';
import { TextField } from './text-field';
import type { MeasurementsForm } from './use-measurements-form';

const UNITS_OPTIONS = UNITS.map((value) => ({ value, label: t(`forms.units.${value}`) }));
const WEIGHT_UNIT_OPTIONS = WEIGHT_UNITS.map((value) => ({
    value,
    label: t(`forms.weight.units.${value}`),
}));

function getErrorText({ weightError, weightUnit }: MeasurementsForm): string | null {
    if (!weightError) return null;
    return t(`forms.weight.errors.${weightError}`, {
        min: Math.ceil(convertWeight(MIN_WEIGHT_KG, weightUnit)),
        max: Math.floor(convertWeight(MAX_WEIGHT_KG, weightUnit)),
        unit: weightUnit,
    });
}

export function MeasurementFields({ form }: { form: MeasurementsForm }) {
    const weightInput = useRef<TextInput>(null);

    // Focus scrolls the field and its error back into view.
    useEffect(() => {
        if (form.failedSubmitCount > 0) weightInput.current?.focus();
    }, [form.failedSubmitCount]);

    return (
        <>
            <TextField
                ref={weightInput}
                label={t('forms.weight.label', { unit: form.weightUnit })}
                hint={t('forms.weight.hint')}
                error={getErrorText(form)}
                value={form.weightText}
                onChangeText={form.setWeightText}
                inputMode="decimal"
                enterKeyHint="done"
                selectTextOnFocus
            />
            <ChipGroup
                label={t('forms.weight.unitLabel')}
                options={WEIGHT_UNIT_OPTIONS}
                value={form.weightUnit}
                onChange={form.setWeightUnit}
            />
            <ChipGroup
                label={t('forms.units.label')}
                options={UNITS_OPTIONS}
                value={form.units}
                onChange={form.setUnits}
            />
        </>
    );
}
