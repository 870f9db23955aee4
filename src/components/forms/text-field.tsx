import type { Ref } from 'react';
import { View, type TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { TextInput } from 'react-native-paper';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { getMaxFontScale } from '@/theme/tokens';
import { Text } from '../typography/text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'selectionColor' | 'cursorColor'> {
    ref?: Ref<NativeTextInput>;
    label: string;
    isLabelHidden?: boolean;
    hint?: string;
    error?: string | null;
}

export function TextField({ label, isLabelHidden, hint, error, ...props }: TextFieldProps) {
    const { theme } = useUnistyles();
    return (
        <View style={styles.field}>
            {!isLabelHidden && (
                <Text variant="caption" color="textMuted">
                    {label}
                </Text>
            )}
            <TextInput
                mode="outlined"
                aria-label={label}
                error={Boolean(error)}
                keyboardAppearance={theme.colorScheme}
                maxFontSizeMultiplier={getMaxFontScale(theme.typography.body.fontSize)}
                outlineColor={theme.colors.control}
                outlineStyle={{ borderRadius: theme.radius.field }}
                style={{ backgroundColor: theme.colors.card }}
                contentStyle={props.multiline ? { minHeight: 120 } : undefined}
                {...props}
            />
            {error ? (
                <Text role="alert" variant="captionStrong" color="red">
                    {error}
                </Text>
            ) : (
                hint && (
                    <Text variant="caption" color="textMuted">
                        {hint}
                    </Text>
                )
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.space.sm },
}));
