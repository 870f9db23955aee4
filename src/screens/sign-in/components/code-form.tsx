import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN, signInCodeSchema } from '@rubato/contract';
import { Button } from '@/components/buttons/button';
import { TextField } from '@/components/forms/text-field';
import { useRequestForm } from '@/components/forms/use-request-form';
import { Text } from '@/components/typography/text';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

interface CodeFormProps {
    email: string;
    onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps) {
    const { account, toast } = useServices();
    const resend = useRequest();
    const form = useRequestForm({
        schema: signInCodeSchema,
        invalidText: t('account.signIn.invalidCode', { length: SIGN_IN_CODE_LENGTH }),
        onSubmit: (code) => account.signIn(email, code),
    });

    async function resendCode(): Promise<void> {
        await account.requestSignInCode(email);
        form.changeText('');
        toast.showToast(t('account.signIn.codeResent'));
    }

    return (
        <>
            <Text color="textMuted">
                {t('account.signIn.codeSent', { email, minutes: SIGN_IN_CODE_LIFETIME_MIN })}
            </Text>
            <TextField
                {...form.fieldProps}
                label={t('account.signIn.code')}
                autoFocus
                autoComplete="one-time-code"
                inputMode="numeric"
                enterKeyHint="done"
            />
            <Button
                label={t('account.signIn.title')}
                isLoading={form.isPending}
                onPress={form.submitForm}
            />
            <Button
                size="small"
                variant="secondary"
                label={t('account.signIn.resendCode')}
                isLoading={resend.isPending}
                onPress={() => resend.runRequest(resendCode)}
            />
            <Button
                size="small"
                variant="secondary"
                label={t('account.signIn.changeEmail')}
                onPress={onChangeEmail}
            />
        </>
    );
}
