import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { EmptyState } from '../feedback/empty-state';

/** Shown in place of what needs an account. */
export function SignInPrompt({ icon, title }: { icon: LucideIcon; title: string }) {
    const { account } = useServices();
    if (!account.hasServer) {
        return (
            <EmptyState
                icon={CloudOff}
                title={t('account.localOnly.title')}
                body={t('account.localOnly.body')}
            />
        );
    }
    const action = { label: t('account.signIn.title'), onPress: () => router.navigate('/sign-in') };
    return <EmptyState icon={icon} title={title} action={action} />;
}
