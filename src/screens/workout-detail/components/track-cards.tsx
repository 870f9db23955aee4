import { Card } from '@/components/layout/card';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import type { Units } from '@/workout/units';
import type { Workout } from '@/workout/workout';
import { useWorkoutTrack } from '../hooks/use-workout-track';
import { PaceChartCard } from './pace-chart-card';
import { RouteCard } from './route-card';
import { SplitsCard } from './splits-card';

/** Everything that is drawn from the track points. */
export function TrackCards({ workout, units }: { workout: Workout; units: Units }) {
    const { points, lines } = useWorkoutTrack(workout);
    if (lines.length === 0)
        return (
            <Card>
                <Text color="textMuted">{t('workoutDetail.route.empty')}</Text>
            </Card>
        );

    return (
        <>
            <RouteCard lines={lines} />
            <PaceChartCard workout={workout} points={points} units={units} />
            <SplitsCard workout={workout} points={points} units={units} />
        </>
    );
}
