import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { t } from '@/locale';
import type { ColorName } from '@/theme/tokens';
import { MAX_ACCURACY_M } from '@/workout/track/fix-gate';
import { Text } from '../typography/text';

/** The accuracy that lights each bar, shortest bar first. */
const BAR_ACCURACIES_M = [Infinity, MAX_ACCURACY_M, 20, 10];

export function SignalMeter({ accuracyM, color }: { accuracyM: number | null; color: ColorName }) {
    const text =
        accuracyM === null
            ? t('setup.signal.searching')
            : t('setup.signal.accuracy', { meters: Math.ceil(accuracyM) });
    return (
        <View
            accessible
            role="img"
            aria-label={t('setup.signal.label', { text })}
            style={styles.meter}
        >
            <View style={styles.bars}>
                {BAR_ACCURACIES_M.map((limitM, index) => (
                    <View
                        key={limitM}
                        style={styles.bar(index, accuracyM !== null && accuracyM <= limitM, color)}
                    />
                ))}
            </View>
            <Text isTabular variant="captionStrong" color={color} maxFontSizeMultiplier={1.3}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    meter: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs },
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    bar: (index: number, isLit: boolean, color: ColorName) => ({
        width: 3,
        height: 5 + 3 * index,
        borderRadius: 2,
        opacity: isLit ? 1 : 0.3,
        backgroundColor: theme.colors[color],
    }),
}));
