import { ACHIEVEMENT_CODES, getAchievementProgress } from '@rubato/contract';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';
import { AchievementTile } from './components/achievement-tile';

export function AchievementsScreen() {
    const { workouts, achievements } = useAppStore('history', (state) => state);
    const totals = getAchievementProgress(workouts);
    return (
        <Screen kind="tab" title={t('common.tabs.achievements')}>
            <Text color="textMuted">
                {t('achievements.earnedCount', {
                    earned: achievements.length,
                    total: ACHIEVEMENT_CODES.length,
                })}
            </Text>
            <View role="list" style={styles.grid}>
                {ACHIEVEMENT_CODES.map((code) => (
                    <AchievementTile
                        key={code}
                        code={code}
                        earned={achievements.find((achievement) => achievement.code === code)}
                        totals={totals}
                    />
                ))}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
}));
