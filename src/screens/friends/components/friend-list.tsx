import type { Friend } from '@rubato/contract';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/buttons/icon-button';
import { ConfirmDialog } from '@/components/feedback/confirm-dialog';
import { LabeledRow } from '@/components/layout/labeled-row';
import { groupRowStyles, RowGroup } from '@/components/layout/row-group';
import { Text } from '@/components/typography/text';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

interface FriendListProps {
    friends: Friend[];
    onRemoved: () => Promise<void>;
}

export function FriendList({ friends, onRemoved }: FriendListProps) {
    const services = useServices();
    const { isPending, runRequest } = useRequest();
    const [friendToRemove, setFriendToRemove] = useState<Friend | null>(null);

    function removeFriend(friend: Friend): void {
        setFriendToRemove(null);
        void runRequest(() => services.friends.removeFriend(friend).then(onRemoved));
    }

    if (friends.length === 0)
        return <Text color="textMuted">{t('leaderboards.friends.empty')}</Text>;
    return (
        <>
            <RowGroup>
                {friends.map((friend) => (
                    <View key={friend.id} style={groupRowStyles.content}>
                        <LabeledRow title={friend.displayName}>
                            <IconButton
                                icon={UserMinus}
                                label={t('leaderboards.friends.removeLabel', {
                                    name: friend.displayName,
                                })}
                                isDisabled={isPending}
                                onPress={() => setFriendToRemove(friend)}
                            />
                        </LabeledRow>
                    </View>
                ))}
            </RowGroup>
            {friendToRemove && (
                <ConfirmDialog
                    isVisible
                    title={t('leaderboards.friends.removeTitle', {
                        name: friendToRemove.displayName,
                    })}
                    body={t('leaderboards.friends.removeBody')}
                    confirmLabel={t('leaderboards.friends.remove')}
                    onConfirm={() => removeFriend(friendToRemove)}
                    onCancel={() => setFriendToRemove(null)}
                />
            )}
        </>
    );
}
