import { useState } from 'react';
import type { z } from 'zod';
import { useRequest } from '@/hooks/use-request';

interface RequestFormOptions {
    /** The schema with which the server validates the same value. */
    schema: z.ZodType<string>;
    invalidText: string;
    /** Shown until the user types, and again after a successful submission. */
    defaultText?: string;
    onSubmit: (value: string) => Promise<void>;
}

/** A form of one text field. A failure shows beside the field, and keeps what was typed. */
export function useRequestForm({
    schema,
    invalidText,
    defaultText = '',
    onSubmit,
}: RequestFormOptions) {
    const [typedText, setTypedText] = useState<string | null>(null);
    const [error, setError] = useState<string | null>(null);
    const { isPending, runRequest } = useRequest(setError);
    const text = typedText ?? defaultText;

    function changeText(nextText: string): void {
        setTypedText(nextText);
        setError(null);
    }

    function submitForm(): void {
        const { success, data: value } = schema.safeParse(text);
        setError(success ? null : invalidText);
        if (!success) return;
        void runRequest(async () => {
            await onSubmit(value);
            setTypedText(null);
        });
    }

    return {
        isPending,
        changeText,
        submitForm,
        fieldProps: { value: text, error, onChangeText: changeText, onSubmitEditing: submitForm },
    };
}
