import { useState } from 'react';
import { Screen } from '@/components/layout/screen';
import { useAccount } from '@/hooks/use-account';
import { t } from '@/locale';
import { CodeForm } from './components/code-form';
import { EmailForm } from './components/email-form';
import { UploadOffer } from './components/upload-offer';

function SignInForms() {
    const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });
    return isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
    ) : (
        <EmailForm
            initialEmail={email}
            onCodeSent={(address) => setProgress({ email: address, isCodeSent: true })}
        />
    );
}

export function SignInScreen() {
    const account = useAccount();
    return (
        <Screen kind="subpage" title={t('account.signIn.title')}>
            {account ? <UploadOffer /> : <SignInForms />}
        </Screen>
    );
}
