import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { EmptyState } from '@/components/feedback/empty-state';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

/** Reports `error` and offers a way back. It needs none of the root layout's providers. */
export function ErrorView({ error, onLeave }: { error: Error; onLeave: () => void }) {
    const { crashReporter } = useServices();

    useEffect(() => {
        crashReporter?.recordError(error);
    }, [crashReporter, error]);

    return (
        <View role="alert" style={styles.page}>
            <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
                <EmptyState
                    icon={TriangleAlert}
                    title={t('common.screenError.title')}
                    body={t('common.screenError.body')}
                    action={{ label: t('common.screenError.action'), onPress: onLeave }}
                />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    page: {
        flex: 1,
        paddingTop: runtime.insets.top,
        paddingBottom: runtime.insets.bottom,
        backgroundColor: theme.colors.page,
    },
}));
