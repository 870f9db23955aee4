import { GoalChart } from '@/components/charts/goal-chart';
import { Card } from '@/components/layout/card';
import { t } from '@/locale';
import { formatDistance, formatGap } from '@/locale/format';
import { formatGapHeadline } from '@/locale/live-text';
import type { FinishedWorkout } from '@/services/workout/summary';
import { getGapSeries } from '@/workout/gap-series';
import { getTimedPoints } from '@/workout/timed-track';
import type { Units } from '@/workout/units';

/** Keeps a gap of a second or two from filling the chart. */
const MIN_RANGE_S = 10;

export function GapChartCard({
    finished: { workout, track },
    units,
}: {
    finished: FinishedWorkout;
    units: Units;
}) {
    const values = getGapSeries(workout, getTimedPoints(workout, track), workout.distanceM);
    const bestS = Math.max(...values);
    const worstS = Math.min(...values);
    return (
        <Card title={t('workout.summary.chartTitle')}>
            <GoalChart
                description={t('workout.summary.chartLabel', {
                    best: formatGapHeadline(-bestS),
                    worst: formatGapHeadline(-worstS),
                })}
                values={values}
                range={{ min: Math.min(worstS, -MIN_RANGE_S), max: Math.max(bestS, MIN_RANGE_S) }}
                formatValue={(gapS) => `${gapS < 0 ? '−' : '+'}${formatGap(gapS)}`}
                distanceLabel={formatDistance(workout.distanceM, units)}
            />
        </Card>
    );
}
