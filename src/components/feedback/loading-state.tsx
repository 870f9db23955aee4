import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ActivityIndicator, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import type { RemoteData } from '@/hooks/use-remote-data';
import { t } from '@/locale';
import { EmptyState } from './empty-state';

/** Shown in place of data that has not arrived: offline, failed or still loading. */
export function LoadingState({ remote }: { remote: RemoteData<unknown> }) {
    const { theme } = useUnistyles();
    if (!remote.isOnline) {
        return (
            <EmptyState
                icon={WifiOff}
                title={t('sync.offline.title')}
                body={t('sync.offline.body')}
            />
        );
    }
    if (remote.errorText) {
        return (
            <EmptyState
                icon={CloudAlert}
                title={t('sync.loadFailed')}
                body={remote.errorText}
                action={{ label: t('sync.tryAgain'), onPress: remote.reloadData }}
            />
        );
    }
    return (
        <View style={styles.indicator}>
            <ActivityIndicator
                aria-label={t('sync.loading')}
                size="large"
                color={theme.colors.textMuted}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    indicator: { flexGrow: 1, justifyContent: 'center', padding: theme.space.xl },
}));
