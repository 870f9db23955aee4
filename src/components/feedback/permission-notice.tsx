import { useState } from 'react';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { PermissionKind } from '@/ports/permissions';
import { Notice } from './notice';

interface PermissionNoticeProps {
    kind: PermissionKind;
    title: string;
    body: string;
}

/** Shown until the permission is granted. It asks if it still can, and otherwise opens settings. */
export function PermissionNotice({ kind, title, body }: PermissionNoticeProps) {
    const { permissions } = useServices();
    const status = useAppStore('permissions', ({ state }) => state?.[kind]);
    // iOS reports a refused "Always" as undetermined, and then shows no prompt for it.
    const [hasAsked, setHasAsked] = useState(false);
    if (!status || status === 'granted') return null;

    function requestPermission(): void {
        setHasAsked(true);
        void permissions.requestPermission(kind);
    }

    const action =
        status === 'undetermined' && !hasAsked
            ? { label: t('common.allow'), onPress: requestPermission }
            : { label: t('common.openSettings'), onPress: () => permissions.openAppSettings() };
    return <Notice title={title} body={body} action={action} />;
}
