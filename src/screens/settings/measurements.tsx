import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { MeasurementFields } from '@/components/forms/measurement-fields';
import { useMeasurementsForm } from '@/components/forms/use-measurements-form';
import { Screen } from '@/components/layout/screen';
import { navigateBack } from '@/components/navigation/navigate-back';
import { t } from '@/locale';

export function MeasurementSettingsScreen() {
    const form = useMeasurementsForm();

    function saveMeasurements(): void {
        if (form.submitForm()) navigateBack();
    }

    return (
        <Screen
            kind="subpage"
            title={t('settings.measurements.title')}
            footer={<Button size="large" label={t('common.save')} onPress={saveMeasurements} />}
        >
            <MeasurementFields form={form} />
            <UnsavedChangesGuard hasChanges={form.hasChanges} />
        </Screen>
    );
}
