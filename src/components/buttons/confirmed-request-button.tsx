import { useState } from 'react';
import { useRequest } from '@/hooks/use-request';
import { ConfirmDialog } from '../feedback/confirm-dialog';
import { Button } from './button';

interface ConfirmedRequestButtonProps {
    label: string;
    title: string;
    body: string;
    isDestructive?: boolean;
    onConfirm: () => Promise<void>;
}

/** Asks before it makes a request. */
export function ConfirmedRequestButton({
    label,
    isDestructive,
    onConfirm,
    ...text
}: ConfirmedRequestButtonProps) {
    const [isConfirming, setIsConfirming] = useState(false);
    const { isPending, runRequest } = useRequest();

    function confirmRequest(): void {
        setIsConfirming(false);
        void runRequest(onConfirm);
    }

    return (
        <>
            <Button
                variant={isDestructive ? 'destructive' : 'secondary'}
                label={label}
                isLoading={isPending}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                {...text}
                isVisible={isConfirming}
                confirmLabel={label}
                confirmVariant={isDestructive ? 'destructive' : 'primary'}
                onConfirm={confirmRequest}
                onCancel={() => setIsConfirming(false)}
            />
        </>
    );
}
