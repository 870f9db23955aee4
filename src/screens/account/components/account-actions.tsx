import { ConfirmedRequestButton } from '@/components/buttons/confirmed-request-button';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function AccountActions() {
    const { account, toast } = useServices();

    async function deleteAccount(): Promise<void> {
        await account.deleteAccount();
        toast.showToast(t('account.delete.done'));
    }

    return (
        <>
            <ConfirmedRequestButton
                label={t('account.signOut.action')}
                title={t('account.signOut.title')}
                body={t('account.signOut.body')}
                onConfirm={() => account.signOut()}
            />
            <ConfirmedRequestButton
                isDestructive
                label={t('account.delete.action')}
                title={t('account.delete.title')}
                body={t('account.delete.body')}
                onConfirm={deleteAccount}
            />
        </>
    );
}
