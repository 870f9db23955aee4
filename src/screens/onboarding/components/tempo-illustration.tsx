import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

const BAR_HEIGHTS_PERCENT = [22, 46, 72, 40, 84, 54, 68, 36, 44, 18];

/** A waveform whose beats drift further and further apart. */
export function TempoIllustration() {
    return (
        <View aria-hidden style={styles.waveform}>
            {BAR_HEIGHTS_PERCENT.map((heightPercent, index) => (
                <View key={index} style={styles.beat(index)}>
                    <View style={styles.bar(heightPercent)} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create(({ fills, radius, space }) => ({
    waveform: { flexGrow: 1, flexDirection: 'row', minHeight: 96 },
    beat: (index: number) => ({ flexGrow: index ** 2, flexBasis: space.gutter }),
    bar: (heightPercent: number) => ({
        position: 'absolute',
        top: `${(100 - heightPercent) / 2}%`,
        right: 0,
        width: space.md,
        height: `${heightPercent}%`,
        borderRadius: radius.pill,
        backgroundColor: fills.onFill,
    }),
}));
