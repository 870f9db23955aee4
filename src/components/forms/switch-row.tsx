import type { LucideIcon } from 'lucide-react-native';
import { Switch } from 'react-native-paper';
import { useUnistyles } from 'react-native-unistyles';
import { Touchable } from '../buttons/touchable';
import { LabeledRow } from '../layout/labeled-row';
import { groupRowStyles } from '../layout/row-group';

interface SwitchRowProps {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    value: boolean;
    onChange: (value: boolean) => void;
}

/** A row of a `RowGroup`. All of it takes a tap, while a screen reader operates the switch. */
export function SwitchRow({ value, onChange, ...label }: SwitchRowProps) {
    const { theme } = useUnistyles();
    return (
        <Touchable
            accessible={false}
            role={undefined}
            tabIndex={-1}
            onPress={() => onChange(!value)}
            style={groupRowStyles.content}
        >
            <LabeledRow {...label}>
                <Switch
                    aria-label={label.title}
                    color={theme.colors.green}
                    value={value}
                    onValueChange={onChange}
                />
            </LabeledRow>
        </Touchable>
    );
}
