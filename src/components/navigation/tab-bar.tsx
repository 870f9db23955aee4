import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Award from 'lucide-react-native/icons/award';
import House from 'lucide-react-native/icons/house';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { t } from '@/locale';
import { Touchable } from '../buttons/touchable';
import { Icon } from '../typography/icon';
import { Text } from '../typography/text';

const TABS = [
    { routeName: 'index', label: t('common.tabs.home'), icon: House },
    { routeName: 'history', label: t('common.tabs.history'), icon: RotateCcwClock },
    { routeName: 'achievements', label: t('common.tabs.achievements'), icon: Award },
    { routeName: 'leaderboards', label: t('common.tabs.leaderboards'), icon: Trophy },
    { routeName: 'settings', label: t('common.tabs.settings'), icon: Settings2 },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
    return (
        <View role="tablist" style={styles.bar}>
            {TABS.map(({ routeName, label, icon }) => {
                const isSelected = state.routes[state.index]?.name === routeName;
                const color = isSelected ? 'text' : 'textMuted';
                return (
                    <Touchable
                        key={routeName}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <Icon icon={icon} color={color} size={22} />
                        <Text variant="tab" color={color} maxFontSizeMultiplier={1}>
                            {label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingBottom: runtime.insets.bottom,
        backgroundColor: theme.colors.tabBar,
    },
    tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: theme.space.sm },
}));
