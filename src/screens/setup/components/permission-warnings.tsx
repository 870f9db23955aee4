import { PermissionNotice } from '@/components/feedback/permission-notice';
import { useAppStore } from '@/hooks/use-app-store';
import { t } from '@/locale';

/** What will work less well. None of it blocks Start. */
export function PermissionWarnings() {
    const hasLocation = useAppStore('permissions', ({ state }) => state?.location === 'granted');
    if (!hasLocation) return null;
    return (['backgroundLocation', 'notifications'] as const).map((kind) => (
        <PermissionNotice
            key={kind}
            kind={kind}
            title={t(`setup.warnings.${kind}.title`)}
            body={t(`setup.warnings.${kind}.body`)}
        />
    ));
}
