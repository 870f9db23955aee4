import { BOARD_SCOPES, BOARDS, type Account, type Board, type BoardScope } from '@rubato/contract';
import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { GameNetworkNotice } from '@/components/account/game-network-notice';
import { SignInPrompt } from '@/components/account/sign-in-prompt';
import { Button } from '@/components/buttons/button';
import { ChipGroup } from '@/components/forms/chip-group';
import { Screen } from '@/components/layout/screen';
import { useAccount } from '@/hooks/use-account';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { BoardList } from './components/board-list';

const SCOPE_OPTIONS = BOARD_SCOPES.map((value) => ({
    value,
    label: t(`leaderboards.scopes.${value}`),
}));
const BOARD_OPTIONS = BOARDS.map((value) => ({ value, label: t(`leaderboards.boards.${value}`) }));

function Boards({ account }: { account: Account }) {
    const [scope, setScope] = useState<BoardScope>('global');
    const [board, setBoard] = useState<Board>('totalDistance');
    const hasPendingItems = useAppStore('sync', (state) => state.hasPendingItems);
    // The list loads afresh when scores have been sent, or a game network has added friends.
    const listKey = [board, scope, hasPendingItems, account.gameNetworks].join();

    return (
        <>
            <ChipGroup
                isLabelHidden
                label={t('leaderboards.scope')}
                options={SCOPE_OPTIONS}
                value={scope}
                onChange={setScope}
            />
            <ChipGroup
                isLabelHidden
                label={t('leaderboards.board')}
                options={BOARD_OPTIONS}
                value={board}
                onChange={setBoard}
            />
            <GameNetworkNotice isHiddenOnceConnected />
            <BoardList key={listKey} board={board} scope={scope} />
            {scope === 'friends' && (
                <Button
                    variant="secondary"
                    icon={UserPlus}
                    label={t('leaderboards.friends.manage')}
                    onPress={() => router.navigate('/friends')}
                />
            )}
        </>
    );
}

export function LeaderboardsScreen() {
    const account = useAccount();
    return (
        <Screen kind="tab" title={t('common.tabs.leaderboards')}>
            {account ? (
                <Boards account={account} />
            ) : (
                <SignInPrompt icon={Trophy} title={t('leaderboards.signInPrompt')} />
            )}
        </Screen>
    );
}
