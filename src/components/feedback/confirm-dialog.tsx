import { ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { t } from '@/locale';
import { Button, type ButtonProps } from '../buttons/button';
import { Text } from '../typography/text';

interface ConfirmDialogProps {
    isVisible: boolean;
    title: string;
    body: string;
    confirmLabel: string;
    confirmVariant?: ButtonProps['variant'];
    cancelLabel?: string;
    onConfirm: () => void;
    onCancel: () => void;
}

export function ConfirmDialog({
    isVisible,
    title,
    body,
    confirmLabel,
    confirmVariant = 'destructive',
    cancelLabel,
    onConfirm,
    onCancel,
}: ConfirmDialogProps) {
    const { theme } = useUnistyles();
    return (
        <Portal>
            <Dialog
                visible={isVisible}
                onDismiss={onCancel}
                style={{ borderRadius: theme.radius.card, maxHeight: '90%' }}
            >
                <ScrollView>
                    <View role="alertdialog" aria-label={title} style={styles.content}>
                        <Text role="heading" variant="heading">
                            {title}
                        </Text>
                        <Text color="textMuted">{body}</Text>
                        <Button variant={confirmVariant} label={confirmLabel} onPress={onConfirm} />
                        <Button
                            variant="secondary"
                            label={cancelLabel ?? t('common.cancel')}
                            onPress={onCancel}
                        />
                    </View>
                </ScrollView>
            </Dialog>
        </Portal>
    );
}

const styles = StyleSheet.create(({ space }) => ({
    content: { gap: space.md, paddingHorizontal: space.card, paddingBottom: space.card },
}));
