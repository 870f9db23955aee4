import { ChipGroup } from '@/components/forms/chip-group';
import { SwitchRow } from '@/components/forms/switch-row';
import { VoicePicker } from '@/components/forms/voice-picker';
import { RowGroup } from '@/components/layout/row-group';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { ANNOUNCE_FIELDS, type AnnounceField } from '@/workout/profile';
import { CUE_INTERVALS, findCueInterval, formatCueInterval } from './cue-intervals';

export function VoiceSettingsScreen() {
    const { profile } = useServices();
    const settings = useAppStore('profile', (state) => state);

    function setFieldAnnounced(changedField: AnnounceField, isAnnounced: boolean): void {
        const announceFields = ANNOUNCE_FIELDS.filter((field) =>
            field === changedField ? isAnnounced : settings.announceFields.includes(field),
        );
        profile.updateProfile({ announceFields });
    }

    return (
        <Screen kind="subpage" title={t('settings.voice.title')}>
            <VoicePicker />
            <ChipGroup
                label={t('settings.voice.interval')}
                options={CUE_INTERVALS.map((value) => ({
                    value,
                    label: formatCueInterval(value, settings.units),
                }))}
                value={findCueInterval(settings)}
                onChange={(interval) => profile.updateProfile(interval)}
            />
            <RowGroup title={t('settings.voice.fieldsTitle')}>
                {ANNOUNCE_FIELDS.map((field) => (
                    <SwitchRow
                        key={field}
                        title={t(`settings.voice.fields.${field}`)}
                        value={settings.announceFields.includes(field)}
                        onChange={(isAnnounced) => setFieldAnnounced(field, isAnnounced)}
                    />
                ))}
            </RowGroup>
            {settings.announceFields.length === 0 && (
                <Text variant="caption" color="textMuted">
                    {t('settings.voice.noFields')}
                </Text>
            )}
            <RowGroup>
                <SwitchRow
                    title={t('settings.voice.paceAlerts')}
                    subtitle={t('settings.voice.paceAlertsHint')}
                    value={settings.paceAlertsEnabled}
                    onChange={(paceAlertsEnabled) => profile.updateProfile({ paceAlertsEnabled })}
                />
            </RowGroup>
        </Screen>
    );
}
