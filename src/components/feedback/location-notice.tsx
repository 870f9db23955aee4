import { Notice } from './notice';
import { PermissionNotice } from './permission-notice';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { LocationProblem } from '@/services/permissions';

export function LocationNotice({ problem }: { problem: LocationProblem }) {
    const { permissions } = useServices();
    const text = {
        title: t(`setup.problems.${problem}.title`),
        body: t(`setup.problems.${problem}.body`),
    };
    if (problem === 'notGranted') return <PermissionNotice kind="location" {...text} />;

    const action =
        problem === 'serviceOff'
            ? {
                  label: t('setup.turnOnLocation'),
                  onPress: () => permissions.openLocationSettings(),
              }
            : { label: t('common.openSettings'), onPress: () => permissions.openAppSettings() };
    return <Notice {...text} action={action} />;
}
