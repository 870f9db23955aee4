import { useState } from 'react';
import { getErrorText } from '@/locale/error-text';
import { useServices } from './use-services';

/** Runs one request at a time. Its failure goes to `showError`, or else to a toast. */
export function useRequest(showError?: (text: string) => void) {
    const { toast } = useServices();
    const [isPending, setIsPending] = useState(false);

    function handleError(error: unknown): void {
        if (showError) showError(getErrorText(error));
        else toast.showToast(getErrorText(error));
    }

    async function runRequest(request: () => Promise<unknown>): Promise<void> {
        if (isPending) return;
        setIsPending(true);
        await request().catch(handleError);
        setIsPending(false);
    }

    return { isPending, runRequest };
}
