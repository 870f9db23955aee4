import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Button } from '@/components/buttons/button';
import { ConfirmedRequestButton } from '@/components/buttons/confirmed-request-button';
import { Card } from '@/components/layout/card';
import { LabeledRow } from '@/components/layout/labeled-row';
import { Text } from '@/components/typography/text';
import type { HealthLink } from '@/hooks/use-account';
import { useRequest } from '@/hooks/use-request';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

const ICON_COLORS = { unlinked: 'text', linked: 'green', expired: 'red' } as const;

export function LinkControls({ serviceName, state }: HealthLink) {
    const { health } = useServices();
    const { isPending, runRequest } = useRequest();
    return (
        <>
            <Card accessible>
                <LabeledRow
                    icon={HeartPulse}
                    iconColor={ICON_COLORS[state]}
                    title={serviceName}
                    subtitle={t(`health.states.${state}`)}
                />
                <Text>{t(`health.descriptions.${state}`)}</Text>
            </Card>
            {state !== 'linked' && (
                <Button
                    label={t(state === 'expired' ? 'health.linkAgain' : 'health.link')}
                    isLoading={isPending}
                    onPress={() => runRequest(() => health.linkService())}
                />
            )}
            {state !== 'unlinked' && (
                <ConfirmedRequestButton
                    isDestructive
                    label={t('health.unlink')}
                    title={t('health.unlinkTitle', { name: serviceName })}
                    body={t('health.unlinkBody')}
                    onConfirm={() => health.unlinkService()}
                />
            )}
            <Text variant="caption" color="textMuted">
                {t('health.sharedData')}
            </Text>
        </>
    );
}
