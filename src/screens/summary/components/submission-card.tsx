import { Card } from '@/components/layout/card';
import { Text } from '@/components/typography/text';
import { useAccount } from '@/hooks/use-account';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

function useSubmissionState() {
    const { hasServer } = useServices().account;
    const account = useAccount();
    const isOnline = useAppStore('sync', (state) => state.isOnline);
    if (!account) return hasServer ? 'signedOut' : 'localOnly';
    return isOnline ? 'online' : 'offline';
}

/** Nothing is submitted before the workout is saved, so this says what saving will do. */
export function SubmissionCard() {
    const state = useSubmissionState();
    return (
        <Card accessible title={t('sync.destinations.leaderboardStatus')}>
            <Text>{t(`sync.submission.${state}`)}</Text>
        </Card>
    );
}
