import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/locale';
import { ConfirmDialog } from './confirm-dialog';

/** Asks before its screen is left with unsaved changes, by a button or by a system gesture. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(hasChanges, ({ data }) => {
        Keyboard.dismiss();
        setBlockedAction(data.action);
    });

    function discardChanges(): void {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
    }

    return (
        <ConfirmDialog
            isVisible={blockedAction !== null}
            title={t('forms.unsavedChanges.title')}
            body={t('forms.unsavedChanges.body')}
            confirmLabel={t('forms.unsavedChanges.discard')}
            cancelLabel={t('forms.unsavedChanges.keep')}
            onConfirm={discardChanges}
            onCancel={() => setBlockedAction(null)}
        />
    );
}
