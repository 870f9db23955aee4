import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Lays buttons out side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', gap: theme.space.md },
    cell: { flex: 1 },
}));
