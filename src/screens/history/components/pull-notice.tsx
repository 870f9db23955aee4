import { Notice } from '@/components/feedback/notice';
import { useAccount } from '@/hooks/use-account';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

/** Keeps a new phone's empty list from looking like lost workouts. */
export function PullNotice({ hasWorkouts }: { hasWorkouts: boolean }) {
    const { sync } = useServices();
    const account = useAccount();
    const { pullStatus, isOnline } = useAppStore('sync', (state) => state);
    if (!account) return null;

    if (pullStatus === 'running' && !hasWorkouts) {
        return (
            <Notice
                severity="info"
                title={t('sync.states.pulling.title')}
                body={t('sync.states.pulling.body')}
            />
        );
    }
    if (pullStatus !== 'failed' || (hasWorkouts && !isOnline)) return null;
    return (
        <Notice
            title={t('sync.states.pullFailed.title')}
            body={t('sync.states.pullFailed.body')}
            action={{ label: t('sync.tryAgain'), onPress: () => sync.syncNow() }}
        />
    );
}
