import { Platform } from 'react-native';
import { ChipGroup } from '@/components/forms/chip-group';
import { TextField } from '@/components/forms/text-field';
import { t } from '@/locale';
import { DISTANCE_PRESETS } from '@/workout/goal';
import type { GoalForm } from '../hooks/use-goal-form';

const OPTIONS = [
    ...DISTANCE_PRESETS.map((preset) => ({
        value: preset,
        label: t(`setup.presets.${preset.id}`),
    })),
    { value: null, label: t('setup.presets.custom') },
];

function getErrorText({ distanceError, draft }: GoalForm): string | null {
    if (distanceError !== 'ambiguousComma')
        return distanceError && t(`setup.distanceErrors.${distanceError}`);
    return t('setup.distanceErrors.ambiguousComma', {
        decimal: parseFloat(draft.customDistance.replace(',', '.')),
        thousands: parseFloat(draft.customDistance.replace(',', '')),
    });
}

export function DistancePicker({
    form,
    hasTriedStart,
}: {
    form: GoalForm;
    hasTriedStart: boolean;
}) {
    const { draft, units, distanceError } = form;
    return (
        <>
            <ChipGroup
                label={t('setup.distance')}
                options={OPTIONS}
                value={draft.preset}
                onChange={form.setPreset}
                minChipWidth="24%"
            />
            {draft.preset === null && (
                <TextField
                    label={t('setup.customDistance', { units })}
                    hint={t('setup.customDistanceHint')}
                    // A field that has only just appeared is not yet wrong.
                    error={distanceError === 'empty' && !hasTriedStart ? null : getErrorText(form)}
                    value={draft.customDistance}
                    onChangeText={form.setCustomDistance}
                    autoFocus={distanceError === 'empty'}
                    autoCapitalize="none"
                    autoCorrect={false}
                    // Digits first, with letters in reach for a unit such as "mi".
                    keyboardType={Platform.select({
                        ios: 'numbers-and-punctuation',
                        android: 'visible-password',
                    })}
                    returnKeyType="done"
                    maxLength={20}
                />
            )}
        </>
    );
}
