import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/buttons/icon-button';
import { Card } from '@/components/layout/card';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import { formatPace } from '@/locale/format';
import { getPaceKind } from '@/workout/units';
import type { GoalForm } from '../hooks/use-goal-form';
import { TimeField } from './time-field';

export function TargetTimeCard({ form }: { form: GoalForm }) {
    const { draft, units, speedMps, timeError } = form;
    return (
        <Card title={t('setup.targetTime')}>
            <View style={styles.row}>
                {(['hours', 'minutes', 'seconds'] as const).map((part) => (
                    <TimeField
                        key={part}
                        part={part}
                        value={draft.time[part]}
                        onChange={(value) => form.setTime({ [part]: value })}
                    />
                ))}
            </View>
            <View style={styles.row}>
                <IconButton
                    icon={Minus}
                    label={t('setup.lessTime')}
                    onPress={() => form.stepTime(-1)}
                />
                <View accessible aria-live="polite" style={styles.pace}>
                    <Text
                        isTabular
                        variant="heading"
                        color={timeError ? 'red' : 'green'}
                        style={styles.centered}
                    >
                        {formatPace(speedMps, draft.activity, units)}
                    </Text>
                    {timeError ? (
                        <Text
                            role="alert"
                            variant="captionStrong"
                            color="red"
                            style={styles.centered}
                        >
                            {t(`setup.timeErrors.${timeError}`)}
                        </Text>
                    ) : (
                        <Text variant="caption" color="textMuted" style={styles.centered}>
                            {t(`setup.paceToHold.${getPaceKind(draft.activity)}`)}
                        </Text>
                    )}
                </View>
                <IconButton
                    icon={Plus}
                    label={t('setup.moreTime')}
                    onPress={() => form.stepTime(1)}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
    pace: { flex: 1, paddingTop: theme.space.xs },
    centered: { textAlign: 'center' },
}));
