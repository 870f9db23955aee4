import { View } from 'react-native';
import { StatRow } from '@/components/layout/stat-row';
import { t } from '@/locale';
import { formatDuration, formatPaceLabel, formatPaceUnit, formatPaceValue } from '@/locale/format';
import { getTargetSpeedMps } from '@/workout/goal';
import type { Snapshot } from '@/workout/session';
import type { Units } from '@/workout/units';

export function LiveStats({ snapshot, units }: { snapshot: Snapshot; units: Units }) {
    const { goal, movingTimeS, speedMps, calories } = snapshot;
    const { activity } = goal;
    return (
        <View>
            <StatRow
                variant="title"
                stats={[
                    { label: t('common.time'), value: formatDuration(Math.floor(movingTimeS)) },
                    {
                        label: formatPaceLabel(activity, units),
                        value: formatPaceValue(speedMps, activity, units),
                    },
                ]}
            />
            <StatRow
                stats={[
                    { label: t('common.kcal'), value: calories.toFixed(0) },
                    {
                        label: t('workout.target', { unit: formatPaceUnit(activity, units) }),
                        value: formatPaceValue(getTargetSpeedMps(goal), activity, units),
                    },
                ]}
            />
        </View>
    );
}
