import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { StatRow } from '@/components/layout/stat-row';
import { t } from '@/locale';
import { formatDuration, formatPaceLabel, formatPaceUnit, formatPaceValue } from '@/locale/format';
import { getTargetSpeedMps } from '@/workout/goal';
import type { Snapshot } from '@/workout/session';
import type { Units } from '@/workout/units';
import { ProgressRing } from './progress-ring';

/** On a shorter screen the ring sits beside the figures, so that nothing has to scroll. */
const MIN_STACKED_HEIGHT = 660;

export function LiveStats({ snapshot, units }: { snapshot: Snapshot; units: Units }) {
    const { rt } = useUnistyles();
    const { goal, movingTimeS, speedMps, calories } = snapshot;
    const { activity } = goal;
    const time = { label: t('common.time'), value: formatDuration(Math.floor(movingTimeS)) };
    const pace = {
        label: formatPaceLabel(activity, units),
        value: formatPaceValue(speedMps, activity, units),
    };
    const energy = { label: t('common.kcal'), value: calories.toFixed(0) };
    const targetPace = {
        label: t('workout.target', { unit: formatPaceUnit(activity, units) }),
        value: formatPaceValue(getTargetSpeedMps(goal), activity, units),
    };

    return (
        <>
            {rt.screen.height < MIN_STACKED_HEIGHT ? (
                <View style={styles.sideBySide}>
                    <ProgressRing snapshot={snapshot} units={units} />
                    <View style={styles.column}>
                        <StatRow variant="title" stats={[time]} />
                        <StatRow variant="title" stats={[pace]} />
                    </View>
                </View>
            ) : (
                <>
                    <ProgressRing snapshot={snapshot} units={units} />
                    <StatRow variant="title" stats={[time, pace]} />
                </>
            )}
            <StatRow stats={[energy, targetPace]} />
        </>
    );
}

const styles = StyleSheet.create({
    sideBySide: { flexGrow: 1, flexDirection: 'row' },
    column: { width: '52%', justifyContent: 'space-evenly' },
});
