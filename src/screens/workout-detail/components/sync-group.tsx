import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { SendStatusRow } from '@/components/account/send-status-row';
import { Button } from '@/components/buttons/button';
import { Notice } from '@/components/feedback/notice';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { RowGroup } from '@/components/layout/row-group';
import { Text } from '@/components/typography/text';
import { useAccount, useHealthLink } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { isUnsent } from '@/workout/send-status';
import { STATUS_FIELDS, type Workout } from '@/workout/workout';

function HealthAction({ workout }: { workout: Workout }) {
    const { sync } = useServices();
    const linkState = useHealthLink()?.state;
    if (linkState === 'expired') {
        return (
            <Notice
                title={t('health.states.expired')}
                body={t('health.descriptions.expired')}
                action={{
                    label: t('health.linkAgain'),
                    onPress: () => router.navigate('/settings/health'),
                }}
            />
        );
    }
    if (linkState !== 'linked' || isUnsent(workout.healthStatus)) return null;
    return (
        <Button
            variant="secondary"
            label={t(workout.healthStatus === 'sent' ? 'health.resend' : 'health.send')}
            onPress={() => sync.resendWorkout(workout, 'healthStatus')}
        />
    );
}

export function SyncGroup({ workout }: { workout: Workout }) {
    const { sync } = useServices();
    const isOwnerSignedIn = useAccount()?.id === workout.userId;
    if (!workout.userId) {
        return (
            <Card accessible>
                <LabeledRow icon={CloudOff} title={t('sync.onlyOnPhone')} />
            </Card>
        );
    }

    return (
        <>
            <RowGroup title={t('sync.title')}>
                {STATUS_FIELDS.filter((field) => workout[field] !== 'none').map((field) => (
                    <SendStatusRow
                        key={field}
                        title={t(`sync.destinations.${field}`)}
                        status={workout[field]}
                        onResend={
                            isOwnerSignedIn ? () => sync.resendWorkout(workout, field) : undefined
                        }
                    />
                ))}
            </RowGroup>
            {workout.leaderboardStatus === 'none' && (
                <Text variant="caption" color="textMuted">
                    {t('sync.impossibleScore')}
                </Text>
            )}
            {isOwnerSignedIn ? (
                <HealthAction workout={workout} />
            ) : (
                <Text variant="caption" color="textMuted">
                    {t('sync.ownerSignedOut')}
                </Text>
            )}
        </>
    );
}
