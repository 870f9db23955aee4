import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text, type TextVariant } from '../typography/text';

interface StatRowProps {
    stats: { label: string; value: string }[];
    variant?: TextVariant;
}

/** Figures in equal columns, so that nothing shifts as their digits change. */
export function StatRow({ stats, variant = 'heading' }: StatRowProps) {
    return (
        <View style={styles.row}>
            {stats.map(({ label, value }) => (
                <View
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label}: ${value}`}
                    style={styles.stat}
                >
                    <Text isTabular variant={variant} numberOfLines={1} adjustsFontSizeToFit>
                        {value}
                    </Text>
                    <Text variant="caption" color="textMuted" style={styles.label}>
                        {label}
                    </Text>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    stat: { flex: 1, alignItems: 'center' },
    label: { textAlign: 'center' },
});
