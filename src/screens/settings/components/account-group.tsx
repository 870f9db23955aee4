import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LogIn from 'lucide-react-native/icons/log-in';
import MessageSquare from 'lucide-react-native/icons/message-square';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { Notice } from '@/components/feedback/notice';
import { RowGroup } from '@/components/layout/row-group';
import { LinkRow } from '@/components/navigation/link-row';
import { useAccount, useHealthLink } from '@/hooks/use-account';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function AccountGroup() {
    const { hasServer } = useServices().account;
    const account = useAccount();
    const healthLink = useHealthLink();
    const hasFailedItems = useAppStore('sync', (state) => state.hasFailedItems);
    const hasFailedFeedback = useAppStore('feedback', ({ messages }) =>
        messages.some(({ status }) => status === 'failed'),
    );
    if (!hasServer) {
        return (
            <Notice
                severity="info"
                title={t('account.localOnly.title')}
                body={t('account.localOnly.body')}
            />
        );
    }

    return (
        <RowGroup title={t('account.settingsGroup')}>
            {account ? (
                <LinkRow
                    href="/settings/account"
                    icon={User}
                    title={t('account.title')}
                    subtitle={hasFailedItems ? t('sync.states.sendFailed.title') : account.email}
                />
            ) : (
                <LinkRow
                    href="/sign-in"
                    icon={LogIn}
                    title={t('account.signIn.title')}
                    subtitle={t('account.signIn.optional')}
                />
            )}
            {account && (
                <LinkRow href="/friends" icon={Users} title={t('leaderboards.friends.title')} />
            )}
            {healthLink && (
                <LinkRow
                    href="/settings/health"
                    icon={HeartPulse}
                    title={t('health.title')}
                    subtitle={t(`health.states.${healthLink.state}`)}
                />
            )}
            <LinkRow
                href="/settings/feedback"
                icon={MessageSquare}
                title={t('feedback.title')}
                subtitle={hasFailedFeedback ? t('feedback.failed') : undefined}
            />
        </RowGroup>
    );
}
