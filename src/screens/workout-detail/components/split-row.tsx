import type { Goal } from '@rubato/contract';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FractionBar } from '@/components/charts/fraction-bar';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import { formatDistance, formatDuration, formatPace, formatPaceValue } from '@/locale/format';
import { roundTo } from '@/utils/math';
import { getAverageSpeedMps, getPaceRatio, type PaceSample } from '@/workout/pace';
import { getSegmentColor } from '@/workout/segments';
import { METERS_PER_UNIT, type Units } from '@/workout/units';

interface SplitRowProps {
    splitNumber: number;
    split: PaceSample;
    /** The speed that fills the bar. */
    fastestMps: number;
    goal: Goal;
    units: Units;
}

/** A whole split is labelled with its number, and a partial one with its length. */
export function SplitRow({ splitNumber, split, fastestMps, goal, units }: SplitRowProps) {
    const speedMps = getAverageSpeedMps(split);
    const color = getSegmentColor(getPaceRatio(goal, split));
    const lengthInUnits = roundTo(split.distanceM / METERS_PER_UNIT[units], 2);
    const label = t('workoutDetail.splits.label', {
        number: splitNumber,
        distance: formatDistance(split.distanceM, units),
        time: formatDuration(split.movingTimeS),
        pace: formatPace(speedMps, goal.activity, units),
        verdict: t(`workoutDetail.route.colors.${color}`),
    });

    return (
        <View accessible role="group" aria-label={label} style={styles.row}>
            <Text isTabular color="textMuted" style={styles.figure}>
                {lengthInUnits < 1 ? lengthInUnits : splitNumber}
            </Text>
            <View style={styles.bar}>
                <FractionBar fraction={speedMps ? speedMps / fastestMps : 0} color={color} />
            </View>
            <Text isTabular variant="label" style={[styles.figure, styles.pace]}>
                {formatPaceValue(speedMps, goal.activity, units)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
    figure: { minWidth: 48 * Math.min(runtime.fontScale, 2) },
    bar: { flex: 1 },
    pace: { textAlign: 'right' },
}));
