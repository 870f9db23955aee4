import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { t } from '@/locale';
import { IconButton } from '../buttons/icon-button';
import { navigateBack } from '../navigation/navigate-back';
import { Text } from '../typography/text';

interface ScreenProps {
    title: string;
    /** `tab` sits on the tab bar, `subpage` has a back button, and `standalone` has neither. */
    kind: 'tab' | 'subpage' | 'standalone';
    headerAccessory?: ReactNode;
    /** Stays on view below the content. */
    footer?: ReactNode;
    /** For content that scrolls by itself, such as a list. */
    hasOwnScrolling?: boolean;
    children: ReactNode;
}

export function Screen({
    title,
    kind,
    headerAccessory,
    footer,
    hasOwnScrolling,
    children,
}: ScreenProps) {
    const { theme } = useUnistyles();
    const header = (
        <View style={styles.header}>
            {kind === 'subpage' && (
                <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigateBack} />
            )}
            <Text
                role="heading"
                variant={kind === 'subpage' ? 'heading' : 'title'}
                style={styles.title}
            >
                {title}
            </Text>
            {headerAccessory}
        </View>
    );

    return (
        <View style={styles.screen(kind === 'tab')}>
            {hasOwnScrolling ? (
                <View style={styles.fixedContent}>
                    {header}
                    {children}
                </View>
            ) : (
                <KeyboardAwareScrollView
                    // Leaves room for the error under a focused field.
                    bottomOffset={theme.controlHeight.large}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={{ flexGrow: 1 }}
                >
                    <View style={styles.scrollingContent}>
                        {header}
                        {children}
                    </View>
                </KeyboardAwareScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
        </View>
    );
}

const styles = StyleSheet.create(({ colors, space }, runtime) => ({
    screen: (hasTabBar: boolean) => ({
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: hasTabBar ? 0 : runtime.insets.bottom,
        backgroundColor: colors.page,
    }),
    header: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    title: { flex: 1 },
    fixedContent: {
        flex: 1,
        gap: space.md,
        paddingTop: space.gutter,
        paddingHorizontal: space.gutter,
    },
    scrollingContent: { flexGrow: 1, gap: space.md, padding: space.gutter },
    footer: {
        gap: space.sm,
        paddingHorizontal: space.gutter,
        paddingTop: space.sm,
        paddingBottom: space.md,
    },
}));
