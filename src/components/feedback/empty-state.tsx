import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonProps } from '../buttons/button';
import { Icon } from '../typography/icon';
import { Text } from '../typography/text';

interface EmptyStateProps {
    icon: LucideIcon;
    title: string;
    body?: string;
    action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
    return (
        <View style={styles.container}>
            <Icon icon={icon} color="textMuted" size={40} />
            <Text variant="subheading" style={styles.text}>
                {title}
            </Text>
            {body && (
                <Text color="textMuted" style={styles.text}>
                    {body}
                </Text>
            )}
            {action && (
                <View style={styles.action}>
                    <Button {...action} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: theme.space.md,
        padding: theme.space.gutter,
    },
    text: { textAlign: 'center' },
    action: { minWidth: 200, marginTop: theme.space.sm },
}));
