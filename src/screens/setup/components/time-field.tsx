import { TextInput, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { Text } from '@/components/typography/text';
import { t } from '@/locale';
import type { TimeFields } from '@/workout/input/goal-draft';

interface TimeFieldProps {
    part: keyof TimeFields;
    value: string;
    onChange: (value: string) => void;
}

export function TimeField({ part, value, onChange }: TimeFieldProps) {
    const { theme } = useUnistyles();
    return (
        <View style={styles.field}>
            <TextInput
                aria-label={t(`setup.timeFields.${part}`)}
                value={value}
                onChangeText={onChange}
                inputMode="numeric"
                returnKeyType="done"
                keyboardAppearance={theme.colorScheme}
                maxLength={2}
                maxFontSizeMultiplier={1}
                selectTextOnFocus
                style={styles.input}
            />
            <View aria-hidden style={styles.unit}>
                <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
                    {t(`setup.timeUnits.${part}`)}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    field: { flex: 1 },
    input: {
        fontFamily: theme.typography.title.fontFamily,
        fontSize: theme.typography[runtime.screen.width < 360 ? 'heading' : 'title'].fontSize,
        letterSpacing: theme.typography.title.letterSpacing,
        fontVariant: ['tabular-nums'],
        width: '100%',
        height: theme.controlHeight.large,
        paddingVertical: 0,
        paddingLeft: 0,
        paddingRight: '40%',
        textAlign: 'right',
        color: theme.colors.text,
        borderRadius: theme.radius.field,
        backgroundColor: theme.colors.control,
    },
    unit: { position: 'absolute', left: '63%', bottom: 17, pointerEvents: 'none' },
}));
