import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from '../buttons/button';
import { Text } from '../typography/text';

interface NoticeProps {
    title: string;
    body: string;
    severity?: 'info' | 'warning' | 'error';
    action?: Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;
}

const TITLE_COLORS = { info: 'text', warning: 'yellow', error: 'red' } as const;

/** Says what is wrong, and offers the way out. */
export function Notice({ title, body, severity = 'warning', action }: NoticeProps) {
    return (
        <View role={severity === 'error' ? 'alert' : undefined} style={styles.notice}>
            <View style={styles.texts}>
                <Text variant="label" color={TITLE_COLORS[severity]}>
                    {title}
                </Text>
                <Text variant="caption" color="textMuted">
                    {body}
                </Text>
            </View>
            {action && <Button size="small" variant="secondary" {...action} />}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: theme.space.sm,
        paddingVertical: theme.space.gutter,
        paddingHorizontal: theme.space.card,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
}));
