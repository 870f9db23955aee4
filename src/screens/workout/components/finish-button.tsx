import { Pressable, View } from 'react-native';
import Animated, {
    Easing,
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { BUTTON_MAX_FONT_SCALE } from '@/components/buttons/button';
import { Text } from '@/components/typography/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

const HOLD_MS = 1200;
/** The fill tells how long is left to hold, so it runs even with reduced motion. */
const FILL_TIMING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** A long press, so that a pocket or a wet thumb cannot end a workout. */
export function FinishButton() {
    const { liveWorkout, haptics, toast } = useServices();
    const { theme } = useUnistyles();
    const progress = useSharedValue(0);
    const fillStyle = useAnimatedStyle(() => ({ width: `${100 * progress.get()}%` }));

    function startHold(): void {
        haptics.playFeedback('selection');
        progress.set(withTiming(1, FILL_TIMING));
    }

    function finishWorkout(): void {
        haptics.playFeedback('success');
        liveWorkout.finishWorkout();
    }

    return (
        <Pressable
            role="button"
            accessibilityActions={[{ name: 'finish', label: t('workout.finish') }]}
            onAccessibilityAction={({ nativeEvent }) =>
                nativeEvent.actionName === 'finish' && finishWorkout()
            }
            delayLongPress={HOLD_MS}
            onPressIn={startHold}
            onPressOut={() => progress.set(withTiming(0))}
            onPress={() => toast.showToast(t('workout.finishHint'))}
            onLongPress={finishWorkout}
            style={styles.button}
        >
            <View style={styles.fillTrack}>
                <Animated.View
                    style={[{ height: '100%', backgroundColor: theme.fills.red }, fillStyle]}
                />
            </View>
            <Text
                variant="subheading"
                selectable={false}
                maxFontSizeMultiplier={BUTTON_MAX_FONT_SCALE}
                style={styles.label}
            >
                {t('workout.holdToFinish')}
            </Text>
        </Pressable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.controlHeight.large,
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.control,
    },
    fillTrack: { position: 'absolute', width: '100%', height: '100%', opacity: 0.6 },
    label: { textAlign: 'center' },
}));
