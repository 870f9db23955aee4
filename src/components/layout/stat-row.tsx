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
                    style={styles.stat(stats.length)}
                >
                    <Text isTabular variant={variant}>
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
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    // A figure too wide for its column wraps onto a new row instead of being cut off.
    stat: (columnCount: number) => ({
        flexGrow: 1,
        minWidth: `${Math.floor(1000 / columnCount) / 10}%`,
        alignItems: 'center',
    }),
    label: { textAlign: 'center' },
});
