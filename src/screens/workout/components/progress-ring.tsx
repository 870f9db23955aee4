import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, G } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import { formatDistance, formatDistanceOfTarget, formatDistanceValue } from '@/locale/format';
import { getHeadline } from '@/locale/live-text';
import type { Snapshot } from '@/workout/session';
import type { Units } from '@/workout/units';
import { getToneFill } from '../tone-colors';

const MIN_SIZE = 120;
const MAX_SIZE = 280;
/** In the units of a 100 by 100 view box. */
const RADIUS = 45;
const STROKE_WIDTH = 7;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The arc is the distance covered. The dot is where the goal says the user should be. */
export function ProgressRing({ snapshot, units }: { snapshot: Snapshot; units: Units }) {
    const { theme } = useUnistyles();
    const [size, setSize] = useState(MIN_SIZE);
    const { goal, distanceM, judged } = snapshot;
    const { tone } = getHeadline(snapshot);
    const fraction = distanceM / goal.targetDistanceM;
    const goalAngle = 2 * Math.PI * Math.min(1, judged.movingTimeS / goal.targetTimeS);

    const shownFraction = useDerivedValue(() => withTiming(fraction));
    const arcProps = useAnimatedProps(() => ({
        strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()),
    }));

    return (
        <View
            accessible
            role="progressbar"
            aria-label={formatDistanceOfTarget(distanceM, goal, units)}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.floor(100 * fraction)}
            onLayout={({ nativeEvent: { layout } }) =>
                setSize(Math.min(MAX_SIZE, layout.width, layout.height))
            }
            style={styles.area}
        >
            <View style={styles.centeredLayer}>
                <Svg width={size} height={size} viewBox="-50 -50 100 100">
                    <G transform="rotate(-90)" fill="none" strokeWidth={STROKE_WIDTH}>
                        <Circle r={RADIUS} stroke={theme.colors.control} />
                        <AnimatedCircle
                            r={RADIUS}
                            stroke={
                                tone === 'neutral'
                                    ? theme.colors.textMuted
                                    : getToneFill(theme, tone)
                            }
                            strokeLinecap="round"
                            strokeDasharray={CIRCUMFERENCE}
                            animatedProps={arcProps}
                        />
                        <Circle
                            cx={RADIUS * Math.cos(goalAngle)}
                            cy={RADIUS * Math.sin(goalAngle)}
                            r={3}
                            fill={theme.colors.text}
                            stroke={theme.colors.page}
                            strokeWidth={1}
                        />
                    </G>
                </Svg>
            </View>
            <View style={styles.centeredLayer}>
                <Text
                    isTabular
                    variant="display"
                    style={{
                        fontSize: size * 0.21,
                        lineHeight: size * 0.25,
                        letterSpacing: -size / 150,
                    }}
                >
                    {formatDistanceValue(distanceM, units)}
                </Text>
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
                    {t('workout.ofDistance', {
                        distance: formatDistance(goal.targetDistanceM, units),
                    })}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flexGrow: 1, minHeight: MIN_SIZE },
    centeredLayer: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        alignItems: 'center',
        justifyContent: 'center',
    },
});
