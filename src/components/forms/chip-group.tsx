import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Touchable } from '../buttons/touchable';
import { Text } from '../typography/text';

interface ChipGroupProps<Value> {
    label: string;
    isLabelHidden?: boolean;
    hint?: string;
    /** Limits how many chips share a row. */
    minChipWidth?: `${number}%`;
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
}

/** A single choice among a few options, wrapping onto more rows as needed. */
export function ChipGroup<Value>({
    label,
    isLabelHidden,
    hint,
    minChipWidth,
    options,
    value,
    onChange,
}: ChipGroupProps<Value>) {
    return (
        <View style={styles.group}>
            {!isLabelHidden && (
                <Text variant="caption" color="textMuted">
                    {label}
                </Text>
            )}
            <View role="radiogroup" aria-label={label} style={styles.chips}>
                {options.map((option) => {
                    const isSelected = option.value === value;
                    return (
                        <Touchable
                            key={option.label}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(option.value)}
                            style={[
                                styles.chip(isSelected),
                                minChipWidth && { minWidth: minChipWidth },
                            ]}
                        >
                            <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'text'}>
                                {option.label}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            {hint && (
                <Text variant="caption" color="textMuted">
                    {hint}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    group: { gap: theme.space.sm },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
    chip: (isSelected: boolean) => ({
        flexGrow: 1,
        maxWidth: '100%',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: theme.space.gutter,
        borderRadius: theme.radius.pill,
        backgroundColor: isSelected ? theme.colors.primary : theme.colors.card,
    }),
}));
