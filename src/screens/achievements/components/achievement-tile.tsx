import type { Achievement, AchievementCode, AchievementProgress } from '@rubato/contract';
import Lock from 'lucide-react-native/icons/lock';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { FractionBar } from '@/components/charts/fraction-bar';
import { Card } from '@/components/layout/card';
import { Icon } from '@/components/typography/icon';
import { Text } from '@/components/typography/text';
import { ACHIEVEMENT_ICONS } from '@/components/workout/achievement-icons';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { describeAchievementProgress, describeAchievementRule } from '@/locale/achievement-text';
import { formatDate } from '@/locale/dates';

/** At the default text size. With larger text, the grid falls back to one column. */
const MIN_TILE_WIDTH = 136;

interface AchievementTileProps {
    code: AchievementCode;
    earned: Achievement | undefined;
    totals: AchievementProgress;
}

export function AchievementTile({ code, earned, totals }: AchievementTileProps) {
    const units = useAppStore('profile', (profile) => profile.units);
    const progress = earned ? null : describeAchievementProgress(code, totals, units);
    const status = earned
        ? t('achievements.earnedOn', { date: formatDate(earned.earnedAt, earned.utcOffsetMin) })
        : (progress?.text ?? t('achievements.locked'));
    const color = earned ? 'onFill' : 'text';
    const mutedColor = earned ? 'onFill' : 'textMuted';

    return (
        <Card accessible role="listitem" tabIndex={0} style={styles.tile(earned !== undefined)}>
            <View style={styles.icons}>
                <Icon icon={ACHIEVEMENT_ICONS[code]} color={mutedColor} size={36} />
                {!earned && <Icon icon={Lock} color="textMuted" size={16} />}
            </View>
            <View style={styles.texts}>
                <Text variant="label" color={color}>
                    {t(`achievements.names.${code}`)}
                </Text>
                <Text variant="caption" color={mutedColor}>
                    {describeAchievementRule(code, units)}
                </Text>
            </View>
            {progress && <FractionBar fraction={progress.fraction} color="green" />}
            <Text variant="captionStrong" color={color}>
                {status}
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    tile: (isEarned: boolean) => ({
        flexGrow: 1,
        flexBasis: '40%',
        minWidth: MIN_TILE_WIDTH * Math.min(runtime.fontScale, 2),
        paddingHorizontal: theme.space.gutter,
        backgroundColor: isEarned ? theme.fills.green : theme.colors.card,
    }),
    icons: { flexDirection: 'row', justifyContent: 'space-between' },
    texts: { flexGrow: 1, gap: theme.space.xs, paddingVertical: theme.space.sm },
}));
