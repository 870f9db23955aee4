import type { Board, BoardEntry } from '@rubato/contract';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { groupRowStyles } from '@/components/layout/row-group';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { formatDistance, formatDuration } from '@/locale/format';

export function EntryRow({ board, entry }: { board: Board; entry: BoardEntry }) {
    const units = useAppStore('profile', (profile) => profile.units);
    const { rank, displayName, isOwn } = entry;
    const name = isOwn ? t('leaderboards.ownName', { name: displayName }) : displayName;
    const value =
        board === 'totalDistance'
            ? formatDistance(entry.value, units)
            : formatDuration(entry.value);
    const color = isOwn ? 'onFill' : 'text';

    return (
        <View
            accessible
            role="group"
            aria-label={t('leaderboards.entry', { rank, name, value })}
            style={[groupRowStyles.content, styles.row, isOwn && styles.ownRow]}
        >
            <Text isTabular variant="label" color={color} style={styles.rank}>
                {rank}
            </Text>
            <View style={styles.result}>
                <Text color={color} style={styles.name}>
                    {name}
                </Text>
                <Text isTabular variant="label" color={color}>
                    {value}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create(({ space, fills }) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.card,
    },
    ownRow: { backgroundColor: fills.green },
    rank: { minWidth: space.lg },
    result: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
    name: { flexGrow: 1, maxWidth: '100%' },
}));
