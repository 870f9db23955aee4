import { emailSchema } from '@rubato/contract';
import { Button } from '@/components/buttons/button';
import { TextField } from '@/components/forms/text-field';
import { useRequestForm } from '@/components/forms/use-request-form';
import { Text } from '@/components/typography/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

interface EmailFormProps {
    initialEmail: string;
    onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps) {
    const { account } = useServices();
    const form = useRequestForm({
        schema: emailSchema,
        invalidText: t('account.signIn.invalidEmail'),
        defaultText: initialEmail,
        async onSubmit(email) {
            await account.requestSignInCode(email);
            onCodeSent(email);
        },
    });

    return (
        <>
            <TextField
                {...form.fieldProps}
                label={t('account.signIn.email')}
                autoFocus
                autoCapitalize="none"
                autoComplete="email"
                autoCorrect={false}
                inputMode="email"
                enterKeyHint="send"
            />
            <Button
                label={t('account.signIn.sendCode')}
                isLoading={form.isPending}
                onPress={form.submitForm}
            />
            <Text color="textMuted">{t('account.signIn.intro')}</Text>
        </>
    );
}
