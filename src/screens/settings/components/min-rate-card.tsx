import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { formatRate } from '@/locale/format';
import { LOWEST_MIN_RATE } from '@/workout/profile';

/** The slider counts in percent, because native accessibility values must be integers. */
const MIN_PERCENT = 100 * LOWEST_MIN_RATE;
const MAX_PERCENT = 100;
const STEP_PERCENT = 5;

export function MinRateCard() {
    const { profile } = useServices();
    const { theme } = useUnistyles();
    const minRate = useAppStore('profile', (state) => state.minRate);
    const percent = Math.round(100 * minRate);
    // The slider is uncontrolled: writing `value` during a drag makes its thumb jump.
    const [initialPercent] = useState(percent);

    return (
        <Card>
            <LabeledRow
                title={t('settings.slowdown.minRate')}
                subtitle={t('settings.slowdown.minRateHint')}
            />
            <Text isTabular variant="title">
                {formatRate(minRate)}
            </Text>
            <Slider
                accessibilityLabel={t('settings.slowdown.minRate')}
                aria-valuemin={MIN_PERCENT}
                aria-valuemax={MAX_PERCENT}
                aria-valuenow={percent}
                minimumValue={MIN_PERCENT}
                maximumValue={MAX_PERCENT}
                step={STEP_PERCENT}
                value={initialPercent}
                onValueChange={(value) =>
                    profile.updateProfile({ minRate: Math.round(value) / 100 })
                }
                tapToSeek
                minimumTrackTintColor={theme.colors.green}
                maximumTrackTintColor={theme.colors.border}
                thumbTintColor={theme.colors.primary}
                style={{ height: theme.controlHeight.small }}
            />
        </Card>
    );
}
