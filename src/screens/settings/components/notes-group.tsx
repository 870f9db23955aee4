import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Lock from 'lucide-react-native/icons/lock';
import Satellite from 'lucide-react-native/icons/satellite';
import { View } from 'react-native';
import { LabeledRow } from '@/components/layout/labeled-row';
import { groupRowStyles, RowGroup } from '@/components/layout/row-group';
import { t } from '@/locale';

const NOTES = [
    { name: 'battery', icon: BatteryMedium },
    { name: 'treadmill', icon: Satellite },
    { name: 'protectedMusic', icon: Lock },
] as const;

export function NotesGroup() {
    return (
        <RowGroup title={t('settings.groups.notes')}>
            {NOTES.map(({ name, icon }) => (
                <View key={name} accessible style={groupRowStyles.content}>
                    <LabeledRow
                        icon={icon}
                        title={t(`settings.notes.${name}.title`)}
                        subtitle={t(`settings.notes.${name}.body`)}
                    />
                </View>
            ))}
        </RowGroup>
    );
}
