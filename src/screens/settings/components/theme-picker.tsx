import { ChipGroup } from '@/components/forms/chip-group';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

const OPTIONS = (['dark', 'light', 'system'] as const).map((value) => ({
    value,
    label: t(`settings.theme.${value}`),
}));

export function ThemePicker() {
    const { profile } = useServices();
    const selectedTheme = useAppStore('profile', (state) => state.theme);
    return (
        <ChipGroup
            label={t('settings.theme.label')}
            options={OPTIONS}
            value={selectedTheme}
            onChange={(theme) => profile.updateProfile({ theme })}
        />
    );
}
