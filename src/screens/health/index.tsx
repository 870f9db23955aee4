import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { useAccount, useHealthLink } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { LinkControls } from './components/link-controls';

function HealthContent() {
    const { sync } = useServices();
    const account = useAccount();
    const link = useHealthLink();
    if (link) return <LinkControls {...link} />;
    if (!account) return <SignInPrompt icon={HeartPulse} title={t('health.signInPrompt')} />;

    const action = { label: t('sync.tryAgain'), onPress: () => sync.syncNow() };
    return <EmptyState icon={HeartPulse} title={t('health.unavailable')} action={action} />;
}

export function HealthScreen() {
    return (
        <Screen kind="subpage" title={t('health.title')}>
            <HealthContent />
        </Screen>
    );
}
