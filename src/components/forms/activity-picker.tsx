import { ACTIVITIES, type Activity } from '@rubato/contract';
import { t } from '@/locale';
import { ChipGroup } from './chip-group';

const OPTIONS = ACTIVITIES.map((value) => ({ value, label: t(`common.activities.${value}`) }));

interface ActivityPickerProps {
    value: Activity;
    onChange: (activity: Activity) => void;
    isLabelHidden?: boolean;
}

export function ActivityPicker(props: ActivityPickerProps) {
    return <ChipGroup label={t('setup.activity')} options={OPTIONS} {...props} />;
}
