import Users from 'lucide-react-native/icons/users';
import { useCallback } from 'react';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { LoadingState } from '@/components/feedback/loading-state';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAccount } from '@/hooks/use-account';
import { useRemoteData } from '@/hooks/use-remote-data';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { AddFriendForm } from './components/add-friend-form';
import { FriendList } from './components/friend-list';

/** "7KQ2-MXH9" */
function formatFriendCode(code: string): string {
    return `${code.slice(0, code.length / 2)}-${code.slice(code.length / 2)}`;
}

function Friends({ friendCode }: { friendCode: string }) {
    const { friends } = useServices();
    const remote = useRemoteData(useCallback(() => friends.fetchFriends(), [friends]));
    return (
        <>
            <Card title={t('leaderboards.friends.ownCode')}>
                <Text selectable variant="title">
                    {formatFriendCode(friendCode)}
                </Text>
                <Text variant="caption" color="textMuted">
                    {t('leaderboards.friends.ownCodeHint')}
                </Text>
            </Card>
            <AddFriendForm onAdded={remote.reloadData} />
            {remote.data ? (
                <FriendList friends={remote.data} onRemoved={remote.reloadData} />
            ) : (
                <LoadingState remote={remote} />
            )}
        </>
    );
}

export function FriendsScreen() {
    const account = useAccount();
    return (
        <Screen kind="subpage" title={t('leaderboards.friends.title')}>
            {account ? (
                <Friends friendCode={account.friendCode} />
            ) : (
                <SignInPrompt icon={Users} title={t('leaderboards.friends.signInPrompt')} />
            )}
        </Screen>
    );
}
