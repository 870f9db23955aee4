import type { WorkoutSummary } from '@rubato/contract';
import { StyleSheet } from 'react-native-unistyles';
import { t } from '@/locale';
import { formatDuration } from '@/locale/format';
import { describeResult } from '@/locale/workout-text';
import { getOutcome, type Outcome } from '@/workout/pace';
import type { Units } from '@/workout/units';
import { Card } from '../layout/card';
import { Text } from '../typography/text';

export function ResultCard({ workout, units }: { workout: WorkoutSummary; units: Units }) {
    const outcome = getOutcome(workout);
    const color = outcome === 'unfinished' ? 'text' : 'onFill';
    return (
        <Card accessible style={styles.card(outcome)}>
            <Text variant="label" color={color}>
                {t(`workout.results.${outcome}`)}
            </Text>
            <Text variant="display" color={color}>
                {formatDuration(workout.movingTimeS)}
            </Text>
            <Text variant="label" color={color}>
                {describeResult(workout, units)}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create(({ fills, colors }) => ({
    card: (outcome: Outcome) => ({
        gap: 0,
        backgroundColor: { onTarget: fills.green, overTime: fills.yellow, unfinished: colors.card }[
            outcome
        ],
    }),
}));
