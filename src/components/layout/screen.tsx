import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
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
    const { theme, rt } = useUnistyles();
    const [footerHeight, setFooterHeight] = useState(0);
    // On a form the footer submits, so it rises with the keyboard.
    const isFooterSticky = kind !== 'tab';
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
                    // Leaves room for the error under a focused field, and for the footer.
                    bottomOffset={theme.controlHeight.large + (isFooterSticky ? footerHeight : 0)}
                    keyboardShouldPersistTaps="handled"
                    // Lets a hardware keyboard scroll content that holds no control.
                    tabIndex={0}
                    contentContainerStyle={{ flexGrow: 1 }}
                >
                    <View style={styles.scrollingContent}>
                        {header}
                        {children}
                    </View>
                </KeyboardAwareScrollView>
            )}
            {footer && (
                <KeyboardStickyView enabled={isFooterSticky} offset={{ opened: rt.insets.bottom }}>
                    <View
                        style={styles.footer}
                        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                    >
                        {footer}
                    </View>
                </KeyboardStickyView>
            )}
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
        backgroundColor: colors.page,
    },
}));
