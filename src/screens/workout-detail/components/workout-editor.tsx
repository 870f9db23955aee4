import { workoutSummarySchema } from '@rubato/contract';
import { useState } from 'react';
import { Button } from '@/components/buttons/button';
import { UnsavedChangesGuard } from '@/components/feedback/unsaved-changes-guard';
import { TextField } from '@/components/forms/text-field';
import { Screen } from '@/components/layout/screen';
import { navigateBack } from '@/components/navigation/navigate-back';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { getDefaultTitle } from '@/locale/workout-text';
import type { Workout } from '@/workout/workout';

/** An error instead of `maxLength`, which would cut pasted text short without a word. */
function getLengthError(field: 'title' | 'notes', text: string): string | null {
    const schema = workoutSummarySchema.shape[field];
    if (schema.safeParse(text).success) return null;
    return t('workoutDetail.edit.tooLong', { maxLength: schema.maxLength! });
}

export function WorkoutEditor({ workout }: { workout: Workout }) {
    const { history } = useServices();
    const [typedTitle, setTypedTitle] = useState(workout.title);
    const [typedNotes, setTypedNotes] = useState(workout.notes);
    const defaultTitle = getDefaultTitle(workout.activity, workout);
    const title = typedTitle.trim() || defaultTitle;
    const notes = typedNotes.trim();
    const titleError = getLengthError('title', title);
    const notesError = getLengthError('notes', notes);
    const hasChanges = title !== workout.title || notes !== workout.notes;

    function saveChanges(): void {
        if (titleError || notesError) return;
        if (!hasChanges || history.editWorkout(workout, { title, notes })) navigateBack();
    }

    return (
        <Screen
            kind="subpage"
            title={t('workoutDetail.edit.title')}
            footer={<Button size="large" label={t('common.save')} onPress={saveChanges} />}
        >
            <TextField
                label={t('workoutDetail.edit.fields.title')}
                placeholder={defaultTitle}
                error={titleError}
                value={typedTitle}
                onChangeText={setTypedTitle}
                enterKeyHint="done"
            />
            <TextField
                multiline
                label={t('workoutDetail.edit.fields.notes')}
                placeholder={t('workoutDetail.edit.notesPlaceholder')}
                error={notesError}
                value={typedNotes}
                onChangeText={setTypedNotes}
            />
            <UnsavedChangesGuard hasChanges={hasChanges} />
        </Screen>
    );
}
