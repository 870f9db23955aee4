import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components/typography/text';
import { SignalMeter } from '@/components/workout/signal-meter';
import { t } from '@/locale';
import { formatGoal } from '@/locale/format';
import { getAdvice, getHeadline } from '@/locale/live-text';
import type { Snapshot } from '@/workout/session';
import type { Units } from '@/workout/units';
import { getToneFill } from '../tone-colors';

/** The mean character width of the widest headline, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.6;

export function GapHeader({ snapshot, units }: { snapshot: Snapshot; units: Units }) {
    const { theme } = useUnistyles();
    const [width, setWidth] = useState(Infinity);
    const { goal, accuracyM } = snapshot;
    const { headline, tone } = getHeadline(snapshot);
    const color = tone === 'neutral' ? 'text' : 'onFill';
    // The line keeps its height, so the screen does not shift when a longer headline shrinks.
    const fontSize = Math.min(
        theme.typography.display.fontSize,
        width / (CHARACTER_WIDTH_EM * headline.length),
    );

    return (
        <View style={styles.header(getToneFill(theme, tone))}>
            {tone !== 'neutral' && <StatusBar style="dark" />}
            <View
                style={styles.topRow}
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.goal}>
                    {t(`common.activities.${goal.activity}`)} · {formatGoal(goal, units)}
                </Text>
                <SignalMeter accuracyM={accuracyM} color={color} />
            </View>
            <Text
                role="heading"
                isTabular={tone !== 'neutral'}
                variant="display"
                color={color}
                numberOfLines={1}
                style={{ fontSize, letterSpacing: -fontSize / 30 }}
            >
                {headline}
            </Text>
            <Text isTabular variant="label" color={color}>
                {getAdvice(snapshot, units)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create(({ space, radius }, runtime) => ({
    header: (backgroundColor: string) => ({
        paddingTop: runtime.insets.top + space.md,
        paddingBottom: space.gutter,
        paddingHorizontal: space.card,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
        backgroundColor,
    }),
    topRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    goal: { flex: 1 },
}));
