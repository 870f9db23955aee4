import { useId, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '../typography/text';

const PLOT_HEIGHT = 110;
/** The chart library draws its plot this far below the top of its canvas. */
const PLOT_TOP = 10;

interface GoalChartProps {
    /** What a screen reader says instead of the picture. */
    description: string;
    /** At equal steps of distance. Above 0 is better than the goal, and below 0 is worse. */
    values: number[];
    /** The vertical range. It must include 0, and `max` must exceed `min`. */
    range: { min: number; max: number };
    formatValue: (value: number) => string;
    distanceLabel: string;
}

/** A line over distance: green above the goal's dashed line, and amber below it. */
export function GoalChart({
    description,
    values,
    range,
    formatValue,
    distanceLabel,
}: GoalChartProps) {
    const { theme } = useUnistyles();
    const gradientId = useId();
    const [width, setWidth] = useState(0);
    const valueSpan = range.max - range.min;
    const goalY = PLOT_TOP + (PLOT_HEIGHT * range.max) / valueSpan;

    return (
        <View accessible role="img" aria-label={description} style={styles.chart}>
            <View style={styles.valueAxis}>
                <Text variant="caption" color="textMuted">
                    {formatValue(range.max)}
                </Text>
                <Text variant="caption" color="textMuted">
                    {formatValue(range.min)}
                </Text>
            </View>
            <View
                style={styles.body}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                <View style={styles.plot}>
                    {width > 0 && (
                        <LineChart
                            data={values.map((value) => ({ value: value - range.min }))}
                            maxValue={valueSpan}
                            width={width}
                            height={PLOT_HEIGHT}
                            spacing={width / (values.length - 1)}
                            initialSpacing={0}
                            endSpacing={0}
                            yAxisLabelWidth={0}
                            yAxisThickness={0}
                            xAxisThickness={0}
                            thickness={3}
                            disableScroll
                            hideDataPoints
                            hideRules
                            hideYAxisText
                            showReferenceLine1
                            referenceLine1Position={-range.min}
                            referenceLine1Config={{ color: theme.colors.textMuted, width }}
                            lineGradient
                            lineGradientId={gradientId}
                            lineGradientComponent={() => (
                                <LinearGradient
                                    id={gradientId}
                                    gradientUnits="userSpaceOnUse"
                                    x1={0}
                                    x2={0}
                                    y1={goalY + 2}
                                    y2={goalY + 4}
                                >
                                    <Stop offset={0} stopColor={theme.colors.green} />
                                    <Stop offset={1} stopColor={theme.colors.yellow} />
                                </LinearGradient>
                            )}
                        />
                    )}
                </View>
                <View style={styles.distanceAxis}>
                    <Text variant="caption" color="textMuted">
                        0
                    </Text>
                    <Text variant="caption" color="textMuted">
                        {distanceLabel}
                    </Text>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    chart: { flexDirection: 'row', gap: theme.space.sm },
    valueAxis: { height: PLOT_HEIGHT + 2 * PLOT_TOP, justifyContent: 'space-between' },
    body: { flex: 1 },
    plot: { height: PLOT_HEIGHT + 2 * PLOT_TOP, overflow: 'hidden' },
    distanceAxis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
