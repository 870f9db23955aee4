import { AppState } from 'react-native';
import { createAppLifecycle } from './lifecycle';

test.each([
    ['active', [[true]]],
    ['background', [[false]]],
    ['inactive', []],
])('reports a change to %s as %j', (state, expectedCalls) => {
    const listener = jest.fn();
    createAppLifecycle().onForegroundChange(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;
    handleChange(state);
    expect(listener.mock.calls).toEqual(expectedCalls);
});
