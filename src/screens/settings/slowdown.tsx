import { MusicFollowsPicker } from '@/components/forms/music-follows-picker';
import { SwitchRow } from '@/components/forms/switch-row';
import { RowGroup } from '@/components/layout/row-group';
import { Screen } from '@/components/layout/screen';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { MinRateCard } from './components/min-rate-card';

export function SlowdownSettingsScreen() {
    const { profile } = useServices();
    const isEnabled = useAppStore('profile', (state) => state.slowdownEnabled);
    return (
        <Screen kind="subpage" title={t('settings.slowdown.title')}>
            <RowGroup>
                <SwitchRow
                    title={t('settings.slowdown.enable')}
                    subtitle={t('settings.slowdown.enableHint')}
                    value={isEnabled}
                    onChange={(slowdownEnabled) => profile.updateProfile({ slowdownEnabled })}
                />
            </RowGroup>
            {isEnabled && (
                <>
                    <MinRateCard />
                    <MusicFollowsPicker />
                </>
            )}
        </Screen>
    );
}
