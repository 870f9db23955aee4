import User from 'lucide-react-native/icons/user';
import { GameNetworkNotice } from '@/components/account/game-network-notice';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/locale';
import { AccountActions } from './components/account-actions';
import { DisplayNameForm } from './components/display-name-form';
import { SyncNotices } from './components/sync-notices';

export function AccountScreen() {
    const account = useAccount();
    return (
        <Screen kind="subpage" title={t('account.title')}>
            {account ? (
                <>
                    <Text color="textMuted">
                        {t('account.signIn.signedInAs', { email: account.email })}
                    </Text>
                    <DisplayNameForm displayName={account.displayName} />
                    <SyncNotices />
                    <GameNetworkNotice />
                    <AccountActions />
                </>
            ) : (
                <SignInPrompt icon={User} title={t('account.signInPrompt')} />
            )}
        </Screen>
    );
}
