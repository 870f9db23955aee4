import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { ResultCard } from '@/components/workout/result-card';
import { TotalsCard } from '@/components/workout/totals-card';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { formatDateTime } from '@/locale/dates';
import { formatGoal } from '@/locale/format';
import type { Workout } from '@/workout/workout';
import { SyncGroup } from './sync-group';
import { TrackCards } from './track-cards';
import { WorkoutActions } from './workout-actions';

export function WorkoutDetail({ workout, onDelete }: { workout: Workout; onDelete: () => void }) {
    const units = useAppStore('profile', (profile) => profile.units);
    return (
        <Screen
            kind="subpage"
            title={t(`common.activities.${workout.activity}`)}
            headerAccessory={
                <IconButton
                    icon={Pencil}
                    label={t('workoutDetail.edit.action')}
                    onPress={() => router.navigate(`/workouts/${workout.id}/edit`)}
                />
            }
        >
            <View>
                <Text role="heading" variant="subheading">
                    {workout.title}
                </Text>
                <Text color="textMuted">
                    {formatDateTime(workout.startedAt, workout.utcOffsetMin)}
                </Text>
                <Text color="textMuted">
                    {t('workoutDetail.goal', { goal: formatGoal(workout, units) })}
                </Text>
            </View>
            <ResultCard workout={workout} units={units} />
            <TotalsCard workout={workout} units={units} />
            {workout.notes !== '' && (
                <Card title={t('workoutDetail.edit.fields.notes')}>
                    <Text selectable>{workout.notes}</Text>
                </Card>
            )}
            <TrackCards workout={workout} units={units} />
            <SyncGroup workout={workout} />
            <WorkoutActions workout={workout} onDelete={onDelete} />
        </Screen>
    );
}
