import type { WorkoutSummary } from '@rubato/contract';
import { t } from '@/locale';
import { formatDistanceValue, formatPaceLabel, formatPaceValue } from '@/locale/format';
import { getAverageSpeedMps } from '@/workout/pace';
import type { Units } from '@/workout/units';
import { Card } from '../layout/card';
import { StatRow } from '../layout/stat-row';

export function TotalsCard({ workout, units }: { workout: WorkoutSummary; units: Units }) {
    const { activity, distanceM, calories } = workout;
    return (
        <Card>
            <StatRow
                stats={[
                    { label: units, value: formatDistanceValue(distanceM, units) },
                    {
                        label: formatPaceLabel(activity, units),
                        value: formatPaceValue(getAverageSpeedMps(workout), activity, units),
                    },
                    { label: t('common.kcal'), value: calories.toFixed(0) },
                ]}
            />
        </Card>
    );
}
