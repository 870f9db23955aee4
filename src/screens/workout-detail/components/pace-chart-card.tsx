import { GoalChart } from '@/components/charts/goal-chart';
import { Card } from '@/components/layout/card';
import { t } from '@/locale';
import { formatDistance, formatPace, formatPaceValue } from '@/locale/format';
import { getTargetSpeedMps } from '@/workout/goal';
import { getSpeedSeries } from '@/workout/speed-series';
import type { TimedPoint } from '@/workout/timed-track';
import { getPaceKind, type Units } from '@/workout/units';
import type { Workout } from '@/workout/workout';

/** As a fraction of the target speed. Keeps a steady workout from looking erratic. */
const MIN_RANGE_FRACTION = 0.1;

interface PaceChartCardProps {
    workout: Workout;
    points: TimedPoint[];
    units: Units;
}

export function PaceChartCard({ workout, points, units }: PaceChartCardProps) {
    const speedsMps = getSpeedSeries(workout, points);
    if (speedsMps.length === 0) return null;

    const { activity } = workout;
    const targetMps = getTargetSpeedMps(workout);
    const marginsMps = speedsMps.map((speedMps) => speedMps - targetMps);
    const minRangeMps = MIN_RANGE_FRACTION * targetMps;
    return (
        <Card
            title={t(`workoutDetail.chart.titles.${getPaceKind(activity)}`, {
                target: formatPace(targetMps, activity, units),
            })}
        >
            <GoalChart
                description={t('workoutDetail.chart.label', {
                    fastest: formatPace(Math.max(...speedsMps), activity, units),
                    slowest: formatPace(Math.min(...speedsMps), activity, units),
                })}
                values={marginsMps}
                range={{
                    min: Math.min(...marginsMps, -minRangeMps),
                    max: Math.max(...marginsMps, minRangeMps),
                }}
                formatValue={(marginMps) => formatPaceValue(targetMps + marginMps, activity, units)}
                distanceLabel={formatDistance(workout.distanceM, units)}
            />
        </Card>
    );
}
