import { Notice } from '@/components/feedback/notice';
import { useLocalWorkoutCount } from '@/hooks/use-account';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { StoreStates } from '@/stores';

function summarizeSync({
    isOnline,
    pullStatus,
    hasFailedItems,
    hasPendingItems,
}: StoreStates['sync']) {
    if (!isOnline) return 'offline';
    if (hasFailedItems) return 'sendFailed';
    if (pullStatus === 'running') return 'pulling';
    if (pullStatus === 'failed') return 'pullFailed';
    return hasPendingItems ? 'pending' : 'upToDate';
}

export function SyncNotices() {
    const { sync } = useServices();
    const state = useAppStore('sync', summarizeSync);
    const count = useLocalWorkoutCount();
    const action =
        state === 'sendFailed'
            ? { label: t('sync.resend'), onPress: () => sync.resendFailedItems() }
            : {
                  label: t('sync.syncNow'),
                  isLoading: state === 'pulling',
                  onPress: () => sync.syncNow(),
              };

    return (
        <>
            {count > 0 && (
                <Notice
                    title={t('account.upload.title', { count })}
                    body={t('account.upload.body', { count })}
                    action={{
                        label: t('account.upload.confirm'),
                        onPress: () => sync.uploadLocalWorkouts(),
                    }}
                />
            )}
            <Notice
                severity={state === 'sendFailed' || state === 'pullFailed' ? 'error' : 'info'}
                title={t(`sync.states.${state}.title`)}
                body={t(`sync.states.${state}.body`)}
                action={state === 'offline' ? undefined : action}
            />
        </>
    );
}
