import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Text } from '../typography/text';

/** Rows in one rounded group, with a line between each two. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
    return (
        <View style={styles.group}>
            {title && (
                <Text role="heading" variant="caption" color="textMuted">
                    {title}
                </Text>
            )}
            <View style={styles.rows}>
                {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
            </View>
        </View>
    );
}

/** For the outermost element of a row in a group. */
export const groupRowStyles = StyleSheet.create(({ space, controlHeight }) => ({
    content: {
        minHeight: controlHeight.medium,
        justifyContent: 'center',
        paddingVertical: space.md,
        paddingHorizontal: space.gutter,
    },
}));

const styles = StyleSheet.create((theme) => ({
    group: { gap: theme.space.sm },
    rows: { gap: 1, borderRadius: theme.radius.card, overflow: 'hidden' },
    row: { backgroundColor: theme.colors.card },
}));
