import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme/tokens';
import { clamp } from '@/utils/math';

/** Decorative: the text beside it must give the same figure. */
export function FractionBar({ fraction, color }: { fraction: number; color: ColorName }) {
    return (
        <View aria-hidden style={styles.track}>
            <View style={[styles.fill(color), { width: `${100 * clamp(fraction, 0, 1)}%` }]} />
        </View>
    );
}

const styles = StyleSheet.create(({ colors, radius, space }) => ({
    track: { borderRadius: radius.pill, backgroundColor: colors.control },
    fill: (color: ColorName) => ({
        height: space.sm,
        borderRadius: radius.pill,
        backgroundColor: colors[color],
    }),
}));
