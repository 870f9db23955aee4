import type { LeaderboardQuery } from '@rubato/contract';
import Trophy from 'lucide-react-native/icons/trophy';
import { useCallback } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { LoadingState } from '@/components/feedback/loading-state';
import { RowGroup } from '@/components/layout/row-group';
import { Text } from '@/components/typography/text';
import { useRemoteData } from '@/hooks/use-remote-data';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { EntryRow } from './entry-row';

export function BoardList({ board, scope }: LeaderboardQuery) {
    const { leaderboards } = useServices();
    const remote = useRemoteData(
        useCallback(() => leaderboards.fetchBoard({ board, scope }), [leaderboards, board, scope]),
    );
    if (!remote.data) return <LoadingState remote={remote} />;

    const { entries, ownEntry } = remote.data;
    const howToJoin = t(`leaderboards.howToJoin.${board}`);
    if (entries.length === 0)
        return <EmptyState icon={Trophy} title={t('leaderboards.emptyTitle')} body={howToJoin} />;

    const isInTop = entries.some(({ isOwn }) => isOwn);
    return (
        <>
            {!ownEntry && (
                <Text variant="caption" color="textMuted">
                    {howToJoin}
                </Text>
            )}
            {ownEntry && !isInTop && (
                <RowGroup>
                    <EntryRow board={board} entry={ownEntry} />
                </RowGroup>
            )}
            <RowGroup>
                {entries.map((entry, index) => (
                    <EntryRow key={index} board={board} entry={entry} />
                ))}
            </RowGroup>
        </>
    );
}
