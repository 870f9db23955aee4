import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '@/components/buttons/touchable';
import { Icon } from '@/components/typography/icon';
import { t } from '@/locale';
import type { Workout } from '@/workout/workout';
import { WorkoutCard } from './workout-card';

/** A screen reader cannot swipe a row, and offers this action instead. */
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: t('common.delete') }];

interface WorkoutRowProps {
    workout: Workout;
    onDelete: (workout: Workout) => void;
}

/** A tap opens the workout, and a swipe to the left reveals Delete. */
export function WorkoutRow({ workout, onDelete }: WorkoutRowProps) {
    const isSwiped = useRef(false);

    function openWorkout(): void {
        // The touch that opens or closes the row must not open the workout as well.
        if (!isSwiped.current) router.navigate(`/workouts/${workout.id}`);
    }

    return (
        <View style={styles.row}>
            <Swipeable
                onSwipeableOpenStartDrag={() => (isSwiped.current = true)}
                onSwipeableClose={() => (isSwiped.current = false)}
                overshootRight={false}
                renderRightActions={(_progress, _translation, swipeable) => (
                    <Touchable
                        aria-label={t('history.deleteWorkout', { title: workout.title })}
                        onPress={() => {
                            swipeable.close();
                            onDelete(workout);
                        }}
                        style={styles.deleteButton}
                    >
                        <Icon icon={Trash} color="onFill" size={24} />
                    </Touchable>
                )}
            >
                <Touchable
                    testID="workout-row"
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={() => onDelete(workout)}
                    onPress={openWorkout}
                >
                    <WorkoutCard workout={workout} />
                </Touchable>
            </Swipeable>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { paddingBottom: theme.space.sm },
    deleteButton: {
        width: 80,
        alignItems: 'center',
        justifyContent: 'center',
        marginLeft: theme.space.sm,
        borderRadius: theme.radius.card,
        backgroundColor: theme.fills.red,
    },
}));
