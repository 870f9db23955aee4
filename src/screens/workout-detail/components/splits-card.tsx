import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import { formatPaceLabel } from '@/locale/format';
import { getAverageSpeedMps } from '@/workout/pace';
import { getSplits } from '@/workout/splits';
import type { TimedPoint } from '@/workout/timed-track';
import { METERS_PER_UNIT, type Units } from '@/workout/units';
import type { Workout } from '@/workout/workout';
import { SplitRow } from './split-row';

/** Enough for a half marathon in kilometres. */
const COLLAPSED_SPLIT_COUNT = 22;

interface SplitsCardProps {
    workout: Workout;
    points: TimedPoint[];
    units: Units;
}

export function SplitsCard({ workout, points, units }: SplitsCardProps) {
    const [isExpanded, setIsExpanded] = useState(false);
    const splits = getSplits(workout, points, METERS_PER_UNIT[units]);
    if (splits.length === 0) return null;

    const visibleSplits = isExpanded ? splits : splits.slice(0, COLLAPSED_SPLIT_COUNT);
    const fastestMps = Math.max(...splits.map((split) => getAverageSpeedMps(split) ?? 0));
    return (
        <Card title={t('workoutDetail.splits.title')}>
            <View aria-hidden style={styles.columnLabels}>
                <Text variant="captionStrong" color="textMuted">
                    {units}
                </Text>
                <Text variant="captionStrong" color="textMuted">
                    {formatPaceLabel(workout.activity, units)}
                </Text>
            </View>
            {visibleSplits.map((split, index) => (
                <SplitRow
                    key={index}
                    splitNumber={index + 1}
                    split={split}
                    fastestMps={fastestMps}
                    goal={workout}
                    units={units}
                />
            ))}
            {visibleSplits.length < splits.length && (
                <Button
                    size="small"
                    variant="secondary"
                    label={t('workoutDetail.splits.showAll', { count: splits.length })}
                    onPress={() => setIsExpanded(true)}
                />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    columnLabels: { flexDirection: 'row', justifyContent: 'space-between' },
});
