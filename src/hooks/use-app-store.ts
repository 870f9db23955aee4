import { useCallback, useSyncExternalStore } from 'react';
import type { StoreStates } from '@/stores';
import { useServices } from './use-services';

/**
 * Selects from a store, and does not render while the app is in the background. The selector must
 * return a primitive or an object that the store already holds.
 */
export function useAppStore<Name extends keyof StoreStates, Value>(
    name: Name,
    select: (state: StoreStates[Name]) => Value,
): Value {
    const { stores, lifecycle } = useServices();
    const store = stores[name];
    const subscribe = useCallback(
        (onChange: () => void) => {
            const notifyIfForeground = () => lifecycle.isForeground() && onChange();
            const subscriptions = [
                store.subscribe(notifyIfForeground),
                lifecycle.onForegroundChange(notifyIfForeground),
            ];
            return () => subscriptions.forEach((unsubscribe) => unsubscribe());
        },
        [store, lifecycle],
    );
    return useSyncExternalStore(subscribe, () => select(store.getState()));
}
