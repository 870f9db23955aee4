import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { ColorName } from '@/theme/tokens';
import { Icon } from '../typography/icon';
import { Text } from '../typography/text';

interface LabeledRowProps {
    title: string;
    subtitle?: string;
    icon?: LucideIcon;
    iconColor?: ColorName;
    /** Truncates the title to this many lines. */
    titleLineCount?: number;
    /** Shown at the row's end. */
    children?: ReactNode;
}

export function LabeledRow({
    title,
    subtitle,
    icon,
    iconColor,
    titleLineCount,
    children,
}: LabeledRowProps) {
    return (
        <View style={styles.row}>
            {icon && (
                <View style={styles.iconTile}>
                    <Icon icon={icon} color={iconColor} />
                </View>
            )}
            <View style={styles.texts}>
                <Text variant="label" numberOfLines={titleLineCount}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="textMuted">
                        {subtitle}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
    texts: { flex: 1 },
    iconTile: {
        padding: theme.space.md,
        borderRadius: theme.radius.pill,
        backgroundColor: theme.colors.control,
    },
}));
