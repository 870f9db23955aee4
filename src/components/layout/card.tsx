import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../typography/text';

export function Card({ title, style, children, ...props }: ViewProps & { title?: string }) {
    return (
        <View style={[styles.card, style]} {...props}>
            {title && (
                <Text variant="caption" color="textMuted">
                    {title}
                </Text>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: {
        gap: theme.space.sm,
        padding: theme.space.card,
        borderRadius: theme.radius.card,
        backgroundColor: theme.colors.card,
    },
}));
