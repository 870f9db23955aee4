import Trophy from 'lucide-react-native/icons/trophy';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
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
        <Card accessible>
            <LabeledRow
                icon={Trophy}
                title={t('sync.destinations.leaderboardStatus')}
                subtitle={t(`sync.submission.${state}`)}
            />
        </Card>
    );
}
