import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import type { SegmentColor } from '@/workout/segments';
import { SEGMENT_COLORS } from '../route-drawing';
import { RouteMarker } from './route-marker';

const SYMBOL_SIZE = 20;

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
    return (
        <View style={styles.entry}>
            <View aria-hidden>{children}</View>
            <Text variant="caption" color="textMuted">
                {label}
            </Text>
        </View>
    );
}

export function RouteLegend() {
    return (
        <View style={styles.legend}>
            {SEGMENT_COLORS.map((color) => (
                <LegendEntry key={color} label={t(`workoutDetail.route.colors.${color}`)}>
                    <View style={styles.line(color)} />
                </LegendEntry>
            ))}
            {(['start', 'end'] as const).map((kind) => (
                <LegendEntry key={kind} label={t(`workoutDetail.route.markers.${kind}`)}>
                    <Svg width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
                        <RouteMarker kind={kind} x={SYMBOL_SIZE / 2} y={SYMBOL_SIZE / 2} />
                    </Svg>
                </LegendEntry>
            ))}
        </View>
    );
}

const styles = StyleSheet.create(({ fills, radius, space }) => ({
    legend: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.md,
        rowGap: space.xs,
        padding: space.card,
        paddingTop: space.md,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
    line: (color: SegmentColor) => ({
        width: SYMBOL_SIZE,
        height: 7,
        borderWidth: 1,
        borderRadius: radius.pill,
        borderColor: fills.onFill,
        backgroundColor: fills[color],
    }),
}));
