import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { MeasurementFields } from '@/components/forms/measurement-fields';
import { useMeasurementsForm } from '@/components/forms/use-measurements-form';
import { VoicePicker } from '@/components/forms/voice-picker';
import { Screen } from '@/components/layout/screen';
import { t } from '@/locale';

export function ProfileStep({ onDone }: { onDone: () => void }) {
    // The weight starts empty, because a proposed one would be accepted unread.
    const form = useMeasurementsForm('');

    function submitProfile(): void {
        if (form.submitForm()) onDone();
    }

    return (
        <Screen
            kind="subpage"
            title={t('onboarding.profileTitle')}
            footer={
                <Button size="large" label={t('onboarding.continue')} onPress={submitProfile} />
            }
        >
            <MeasurementFields form={form} />
            <VoicePicker />
            <UnsavedChangesGuard hasChanges={form.weightText !== '' && form.hasChanges} />
        </Screen>
    );
}
