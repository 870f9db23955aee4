import Play from 'lucide-react-native/icons/play';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { Button } from '../buttons/button';
import { ChipGroup } from './chip-group';

const OPTIONS = (['female', 'male'] as const).map((value) => ({
    value,
    label: t(`forms.voice.${value}`),
}));

export function VoicePicker() {
    const services = useServices();
    const selectedVoice = useAppStore('profile', (profile) => profile.voice);
    return (
        <>
            <ChipGroup
                label={t('forms.voice.label')}
                options={OPTIONS}
                value={selectedVoice}
                onChange={(voice) => services.profile.updateProfile({ voice })}
            />
            <Button
                size="small"
                variant="secondary"
                icon={Play}
                label={t('forms.voice.playSample')}
                onPress={() => services.voice.playSample(selectedVoice)}
            />
        </>
    );
}
