import { t } from '@/locale';
import { ConfirmDialog } from '../feedback/confirm-dialog';

interface DeleteWorkoutDialogProps {
    isVisible: boolean;
    workoutTitle: string;
    onConfirm: () => void;
    onCancel: () => void;
}

export function DeleteWorkoutDialog({ workoutTitle, ...props }: DeleteWorkoutDialogProps) {
    return (
        <ConfirmDialog
            title={t('history.deleteDialog.title')}
            body={t('history.deleteDialog.body', { title: workoutTitle })}
            confirmLabel={t('common.delete')}
            {...props}
        />
    );
}
