import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { ChipGroup } from './chip-group';

const OPTIONS = (['whole', 'recent'] as const).map((value) => ({
    value,
    label: t(`music.follows.${value}`),
}));

export function MusicFollowsPicker() {
    const { profile } = useServices();
    const value = useAppStore('profile', (state) => state.musicFollows);
    return (
        <ChipGroup
            label={t('music.follows.label')}
            hint={t(`music.follows.${value}Hint`)}
            options={OPTIONS}
            value={value}
            onChange={(musicFollows) => profile.updateProfile({ musicFollows })}
        />
    );
}
