import { SendStatusRow } from '@/components/account/send-status-row';
import { RowGroup } from '@/components/layout/row-group';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function MessageList() {
    const { feedback } = useServices();
    const messages = useAppStore('feedback', (state) => state.messages);
    if (messages.length === 0) return null;
    return (
        <RowGroup title={t('feedback.messages')}>
            {messages.map(({ id, text, status }) => (
                <SendStatusRow
                    key={id}
                    title={text}
                    status={status}
                    onResend={() => feedback.resendFeedback(id)}
                />
            ))}
        </RowGroup>
    );
}
