import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@rubato/contract';
import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { TextField } from '@/components/forms/text-field';
import { useRequestForm } from '@/components/forms/use-request-form';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function DisplayNameForm({ displayName }: { displayName: string }) {
    const { account, toast } = useServices();
    const form = useRequestForm({
        schema: displayNameSchema,
        invalidText: t('account.displayName.invalid', { max: MAX_DISPLAY_NAME_LENGTH }),
        defaultText: displayName,
        async onSubmit(name) {
            await account.setDisplayName(name);
            toast.showToast(t('account.displayName.saved'));
        },
    });
    const hasChanges = form.fieldProps.value !== displayName;

    return (
        <>
            <TextField
                {...form.fieldProps}
                label={t('account.displayName.label')}
                hint={t('account.displayName.hint')}
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
            />
            {hasChanges && (
                <Button
                    label={t('account.displayName.save')}
                    isLoading={form.isPending}
                    onPress={form.submitForm}
                />
            )}
            <UnsavedChangesGuard hasChanges={hasChanges} />
        </>
    );
}
