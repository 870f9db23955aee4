import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
    style?: StyleProp<ViewStyle>;
}

/** A pressable area that is large enough for a thumb and shows when it is pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [styles.target(pressed), style]}
            {...props}
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    target: (isPressed: boolean) => ({
        minWidth: theme.controlHeight.small,
        minHeight: theme.controlHeight.small,
        opacity: isPressed ? theme.pressedOpacity : 1,
    }),
}));
