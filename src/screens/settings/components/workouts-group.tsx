import CirclePause from 'lucide-react-native/icons/circle-pause';
import Music from 'lucide-react-native/icons/music';
import Ruler from 'lucide-react-native/icons/ruler';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { SwitchRow } from '@/components/forms/switch-row';
import { RowGroup } from '@/components/layout/row-group';
import { LinkRow } from '@/components/navigation/link-row';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { formatRate } from '@/locale/format';
import { convertWeight } from '@/workout/input/parse-weight';
import type { Profile } from '@/workout/profile';
import { formatCueInterval } from '../cue-intervals';

function summarizeMeasurements({ units, weightKg, weightUnit }: Profile): string {
    return `${t(`forms.units.${units}`)} · ${convertWeight(weightKg, weightUnit)} ${weightUnit}`;
}

function summarizeVoice(profile: Profile): string {
    const voice = t(`forms.voice.${profile.voice}`);
    if (profile.announceFields.length === 0) return voice;
    const interval = formatCueInterval(profile, profile.units);
    return `${voice} · ${t('settings.voice.intervalSummary', { interval })}`;
}

function summarizeSlowdown({ slowdownEnabled, minRate }: Profile): string {
    return slowdownEnabled
        ? t('settings.slowdown.on', { rate: formatRate(minRate) })
        : t('settings.slowdown.off');
}

export function WorkoutsGroup() {
    const services = useServices();
    const profile = useAppStore('profile', (state) => state);
    return (
        <RowGroup title={t('settings.groups.workouts')}>
            <LinkRow
                href="/settings/measurements"
                icon={Ruler}
                title={t('settings.measurements.title')}
                subtitle={summarizeMeasurements(profile)}
            />
            <LinkRow
                href="/settings/voice"
                icon={Volume2}
                title={t('settings.voice.title')}
                subtitle={summarizeVoice(profile)}
            />
            <LinkRow
                href="/settings/slowdown"
                icon={Music}
                title={t('settings.slowdown.title')}
                subtitle={summarizeSlowdown(profile)}
            />
            <SwitchRow
                icon={CirclePause}
                title={t('settings.autoPause.title')}
                subtitle={t('settings.autoPause.hint')}
                value={profile.autoPause}
                onChange={(autoPause) => services.profile.updateProfile({ autoPause })}
            />
        </RowGroup>
    );
}
