import { router, useFocusEffect, type ErrorBoundaryProps } from 'expo-router';
import { useCallback, useRef } from 'react';
import { ErrorView } from './error-view';

/** Replaces a screen that threw. Where nothing is behind it, as in a workout, it renders again. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps) {
    const hasLostFocus = useRef(false);

    // A tab stays mounted after it is left, and would otherwise show its error until a restart.
    useFocusEffect(
        useCallback(() => {
            if (hasLostFocus.current) void retry();
            return () => {
                hasLostFocus.current = true;
            };
        }, [retry]),
    );

    return (
        <ErrorView error={error} onLeave={() => (router.canGoBack() ? router.back() : retry())} />
    );
}

/** Replaces the whole interface after an error outside any screen, as in a layout or a dialog. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps) {
    return <ErrorView error={error} onLeave={retry} />;
}
