import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../typography/text';

type BadgeTone = 'neutral' | 'green' | 'yellow' | 'red';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: BadgeTone }) {
    return (
        <View style={styles.badge(tone)}>
            <Text variant="captionStrong" color={tone === 'neutral' ? 'textMuted' : 'onFill'}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    badge: (tone: BadgeTone) => ({
        maxWidth: '100%',
        paddingVertical: theme.space.xs,
        paddingHorizontal: theme.space.md,
        borderRadius: theme.radius.pill,
        backgroundColor: tone === 'neutral' ? theme.colors.control : theme.fills[tone],
    }),
}));
