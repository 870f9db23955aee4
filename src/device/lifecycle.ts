import { AppState, type AppStateStatus } from 'react-native';
import type { AppLifecycle } from '@/ports/system';

/** iOS reports `inactive` under a system prompt or Control Center, with the app still visible. */
function isForegroundState(state: AppStateStatus): boolean {
    return state !== 'background';
}

export function createAppLifecycle(): AppLifecycle {
    return {
        isForeground: () => isForegroundState(AppState.currentState),
        onForegroundChange(listener) {
            const subscription = AppState.addEventListener('change', (state) => {
                if (state !== 'inactive') listener(isForegroundState(state));
            });
            return () => subscription.remove();
        },
    };
}
