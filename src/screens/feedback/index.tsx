import { feedbackTextSchema, MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@rubato/contract';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { SwitchRow } from '@/components/forms/switch-row';
import { TextField } from '@/components/forms/text-field';
import { RowGroup } from '@/components/layout/row-group';
import { Screen } from '@/components/layout/screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { MessageList } from './components/message-list';

export function FeedbackScreen() {
    const { account, feedback, toast } = useServices();
    const [text, setText] = useState('');
    const [hasLog, setHasLog] = useState(false);
    const [hasTriedSend, setHasTriedSend] = useState(false);
    const isValid = feedbackTextSchema.safeParse(text).success;
    const lengths = {
        length: text.trim().length,
        min: MIN_FEEDBACK_LENGTH,
        max: MAX_FEEDBACK_LENGTH,
    };

    function sendFeedback(): void {
        setHasTriedSend(!isValid);
        if (!isValid || !feedback.queueFeedback(text, { hasLog })) return;
        setText('');
        Keyboard.dismiss();
        toast.showToast(t('feedback.thanks'));
    }

    if (!account.hasServer) return <Redirect href="/settings" />;
    return (
        <Screen kind="subpage" title={t('feedback.title')}>
            <TextField
                multiline
                label={t('feedback.message')}
                hint={t('feedback.length', lengths)}
                error={hasTriedSend && !isValid ? t('feedback.invalid', lengths) : null}
                value={text}
                onChangeText={setText}
            />
            <RowGroup>
                <SwitchRow
                    title={t('feedback.attachLog')}
                    subtitle={t('feedback.logHint')}
                    value={hasLog}
                    onChange={setHasLog}
                />
            </RowGroup>
            <Button label={t('feedback.send')} onPress={sendFeedback} />
            <MessageList />
            <UnsavedChangesGuard hasChanges={lengths.length > 0} />
        </Screen>
    );
}
