import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SEND_STATUS_COLORS } from '@/components/account/send-status-row';
import { Badge } from '@/components/feedback/badge';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { formatDateTime } from '@/locale/dates';
import { formatDistance, formatDuration } from '@/locale/format';
import { getOutcome } from '@/workout/pace';
import type { Workout } from '@/workout/workout';

export function WorkoutCard({ workout }: { workout: Workout }) {
    const units = useAppStore('profile', (profile) => profile.units);
    const outcome = getOutcome(workout);
    return (
        <Card>
            <View>
                <Text variant="caption" color="textMuted">
                    {formatDateTime(workout.startedAt, workout.utcOffsetMin)}
                    {' · '}
                    {t(`common.activities.${workout.activity}`)}
                </Text>
                <Text variant="label" numberOfLines={2}>
                    {workout.title}
                </Text>
            </View>
            <View style={styles.results}>
                <Text variant="heading" style={styles.totals}>
                    {formatDistance(workout.distanceM, units)}
                    {' · '}
                    {formatDuration(workout.movingTimeS)}
                </Text>
                <Badge
                    label={t(`workout.results.${outcome}`)}
                    tone={outcome === 'onTarget' ? 'green' : 'neutral'}
                />
            </View>
            {workout.syncStatus !== 'none' && (
                <Text variant="caption" color={SEND_STATUS_COLORS[workout.syncStatus]}>
                    {t(`sync.listStatuses.${workout.syncStatus}`)}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    results: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
    totals: { flexGrow: 1, flexShrink: 1 },
}));
