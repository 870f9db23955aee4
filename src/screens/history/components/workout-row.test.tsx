import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { DEFAULT_GOALS } from '@/workout/goal';
import { createSampleWorkout } from '../../../../dev/sample-history';
import { renderWithServices } from '../../../../test/support/render-with-services';
import { WorkoutRow } from './workout-row';

// Metro follows this entry's `react-native` field. Jest takes `main`, which lacks some worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

test('a screen reader can delete a workout without swiping', async () => {
    const { workout } = createSampleWorkout(randomUUID(), 0, { goal: DEFAULT_GOALS.run });
    const onDelete = jest.fn();
    await renderWithServices(<WorkoutRow workout={workout} onDelete={onDelete} />);
    const row = screen.getByTestId('workout-row');

    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(row).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
    expect(onDelete).toHaveBeenCalledWith(workout);
});
