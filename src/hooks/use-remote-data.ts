import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { getErrorText } from '@/locale/error-text';
import { useAppStore } from './use-app-store';

export interface RemoteData<Data> {
    /** Null before the first success, while offline, and after a failure. */
    data: Data | null;
    errorText: string | null;
    isOnline: boolean;
    reloadData: () => Promise<void>;
}

/** Loads when the screen gains focus and on reconnecting. `fetchData` must be memoised. */
export function useRemoteData<Data>(fetchData: () => Promise<Data>): RemoteData<Data> {
    const isOnline = useAppStore('sync', (state) => state.isOnline);
    const [data, setData] = useState<Data | null>(null);
    const [errorText, setErrorText] = useState<string | null>(null);
    const latestRequest = useRef<Promise<Data>>(null);

    const reloadData = useCallback(async () => {
        const request = fetchData();
        latestRequest.current = request;
        setErrorText(null);
        try {
            const response = await request;
            if (request === latestRequest.current) setData(response);
        } catch (error) {
            if (request === latestRequest.current) setErrorText(getErrorText(error));
        }
    }, [fetchData]);

    useFocusEffect(
        useCallback(() => {
            if (isOnline) void reloadData();
        }, [isOnline, reloadData]),
    );

    return { data: isOnline && !errorText ? data : null, errorText, isOnline, reloadData };
}
