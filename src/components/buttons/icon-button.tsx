import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Icon } from '../typography/icon';
import { Touchable } from './touchable';

interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress: () => void;
    isDisabled?: boolean;
    /** Leaves out the round background. */
    isPlain?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled, isPlain = false }: IconButtonProps) {
    return (
        <Touchable
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={styles.button(isPlain)}
        >
            <Icon icon={icon} color={isDisabled ? 'border' : 'text'} />
        </Touchable>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: (isPlain: boolean) => ({
        width: theme.controlHeight.small,
        height: theme.controlHeight.small,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: theme.radius.pill,
        backgroundColor: isPlain ? 'transparent' : theme.colors.control,
    }),
}));
