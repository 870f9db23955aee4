import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { t } from '@/locale';
import type { SendStatus } from '@/workout/send-status';
import { Button } from '../buttons/button';
import { groupRowStyles } from '../layout/row-group';
import { Text } from '../typography/text';

export const SEND_STATUS_COLORS = {
    none: 'textMuted',
    sent: 'textMuted',
    pending: 'yellow',
    failed: 'red',
} as const;

interface SendStatusRowProps {
    title: string;
    status: SendStatus;
    /** Offered once the send has failed. */
    onResend?: () => void;
}

/** A row of a `RowGroup`. */
export function SendStatusRow({ title, status, onResend }: SendStatusRowProps) {
    return (
        <View role="group" aria-label={title} style={[groupRowStyles.content, styles.row]}>
            <View accessible style={styles.texts}>
                <Text variant="label" numberOfLines={3}>
                    {title}
                </Text>
                <Text variant="caption" color={SEND_STATUS_COLORS[status]}>
                    {t(`sync.statuses.${status}`)}
                </Text>
            </View>
            {status === 'failed' && onResend && (
                <Button size="small" label={t('sync.resend')} onPress={onResend} />
            )}
        </View>
    );
}

const styles = StyleSheet.create(({ space }) => ({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-start',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.card,
    },
    texts: { flexGrow: 1, maxWidth: '100%' },
}));
