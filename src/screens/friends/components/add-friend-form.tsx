import { FRIEND_CODE_LENGTH, friendCodeSchema } from '@rubato/contract';
import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { TextField } from '@/components/forms/text-field';
import { useRequestForm } from '@/components/forms/use-request-form';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function AddFriendForm({ onAdded }: { onAdded: () => void }) {
    const { friends, toast } = useServices();
    const form = useRequestForm({
        schema: friendCodeSchema,
        invalidText: t('leaderboards.friends.invalidCode', { length: FRIEND_CODE_LENGTH }),
        async onSubmit(friendCode) {
            const { displayName } = await friends.addFriend(friendCode);
            toast.showToast(t('leaderboards.friends.added', { name: displayName }));
            onAdded();
        },
    });

    return (
        <>
            <TextField
                {...form.fieldProps}
                label={t('leaderboards.friends.code')}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="done"
            />
            <Button
                label={t('leaderboards.friends.add')}
                isLoading={form.isPending}
                onPress={form.submitForm}
            />
            <UnsavedChangesGuard hasChanges={form.fieldProps.value !== ''} />
        </>
    );
}
