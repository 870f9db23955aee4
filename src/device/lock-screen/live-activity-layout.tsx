import { Button, HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    accessibilityLabel,
    activityBackgroundTint,
    background,
    buttonStyle,
    font,
    foregroundStyle,
    frame,
    lineLimit,
    minimumScaleFactor,
    monospacedDigit,
    multilineTextAlignment,
    padding,
    progressViewStyle,
    shapes,
    tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { LockScreenContent } from '@/ports/lock-screen';

export interface LiveActivityProps {
    content: LockScreenContent;
    /** The epoch times between which the system counts up. Null while the clock is stopped. */
    timer: { startMs: number; endMs: number } | null;
    /** Null where the system cannot run a button. */
    buttonLabel: string | null;
    staleHeadline: string;
    colors: Record<'accent' | 'background' | 'text' | 'textMuted', string>;
}

/**
 * Babel compiles this function to a string that the widget extension evaluates. It can use its
 * arguments and the imports from `@expo/ui`, under their own names, and nothing else.
 */
export function renderLiveActivity(
    props: LiveActivityProps,
    environment: LiveActivityEnvironment,
): LiveActivityLayout {
    'widget';
    const { content, timer, colors } = props;
    const accent = environment.isStale ? colors.textMuted : colors.accent;
    const headline = environment.isStale ? props.staleHeadline : content.headline;

    const styleText = (size: number, weight: 'regular' | 'semibold' | 'heavy', color: string) => [
        font({ size, weight }),
        foregroundStyle(color),
        monospacedDigit(),
        lineLimit(1),
        minimumScaleFactor(0.6),
        // A timer takes all the width that it is offered.
        multilineTextAlignment('center'),
    ];
    const statisticStyle = styleText(16, 'semibold', colors.text);

    const button = props.buttonLabel && !environment.isStale && (
        <Button
            target={content.command}
            modifiers={[buttonStyle('plain'), accessibilityLabel(props.buttonLabel)]}
        >
            <HStack
                modifiers={[
                    frame({ width: 48, height: 48 }),
                    background(colors.text, shapes.circle()),
                ]}
            >
                <Image
                    systemName={content.command === 'pause' ? 'pause.fill' : 'play.fill'}
                    size={20}
                    color={colors.background}
                />
            </HStack>
        </Button>
    );

    const time =
        timer && !environment.isStale ? (
            <Text
                timerInterval={{ lower: new Date(timer.startMs), upper: new Date(timer.endMs) }}
                countsDown={false}
                modifiers={statisticStyle}
            />
        ) : (
            <Text modifiers={statisticStyle}>{content.timeText}</Text>
        );

    const renderCard = (horizontal: number, vertical: number) => (
        <VStack
            spacing={12}
            modifiers={[
                padding({ horizontal, vertical }),
                activityBackgroundTint(colors.background),
            ]}
        >
            <HStack>
                <VStack alignment="leading" spacing={0}>
                    <Text modifiers={styleText(14, 'regular', colors.textMuted)}>
                        {content.caption}
                    </Text>
                    <Text modifiers={styleText(32, 'heavy', accent)}>{headline}</Text>
                </VStack>
                <Spacer />
                {button}
            </HStack>
            <ProgressView
                value={content.progress}
                modifiers={[progressViewStyle('linear'), tint(accent)]}
            />
            <HStack>
                <Text modifiers={statisticStyle}>{content.distanceText}</Text>
                <Spacer />
                {time}
                <Spacer />
                <Text modifiers={statisticStyle}>{content.paceText}</Text>
            </HStack>
        </VStack>
    );

    const ring = (
        <ProgressView
            value={content.progress}
            modifiers={[
                progressViewStyle('circular'),
                tint(accent),
                frame({ width: 22, height: 22 }),
            ]}
        />
    );

    return {
        banner: renderCard(20, 16),
        expandedBottom: renderCard(8, 0),
        compactLeading: ring,
        compactTrailing: !environment.isStale && (
            <HStack modifiers={[frame({ maxWidth: 84 })]}>
                <Text modifiers={styleText(14, 'semibold', accent)}>{headline}</Text>
            </HStack>
        ),
        minimal: ring,
    };
}
