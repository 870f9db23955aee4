import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { ServicesContext } from '@/hooks/use-services';
import { startLiveRun } from '../../../test/support/live-run';
import { WorkoutScreen } from '.';

// What only the native components do. The rest of the screen is tested in Chromium.

async function renderWorkout() {
    const run = await startLiveRun();
    render(
        <ServicesContext value={run.phone.services}>
            <WorkoutScreen />
        </ServicesContext>,
    );
    return run;
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader can finish without holding', async () => {
    const run = await renderWorkout();
    fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'accessibilityAction', {
        nativeEvent: { actionName: 'finish' },
    });
    expect(run.getSnapshot().status).toBe('finished');
});

test('finishing by long press gives haptic feedback', async () => {
    const { phone } = await renderWorkout();
    const playFeedback = jest.spyOn(phone.ports.haptics, 'playFeedback');
    fireEvent(screen.getByRole('button', { name: 'Hold to finish' }), 'longPress');
    expect(playFeedback).toHaveBeenCalledWith('success');
});

test('Android’s Back is consumed, and the workout goes on', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const run = await renderWorkout();
    const [, handleBack] = addListener.mock.calls[0];
    expect(handleBack()).toBe(true);
    expect(run.getSnapshot().status).toBe('active');
});

test('a failed write is shown', async () => {
    const run = await renderWorkout();
    run.phone.storage.beforeWrite = () => {
        throw new Error('Disk full');
    };
    await act(() => run.moveRunner(3, 5));
    expect(screen.getByText('Can’t save to your phone')).toBeOnTheScreen();
});
