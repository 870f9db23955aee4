import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '@/components/feedback/empty-state';
import { Screen } from '@/components/layout/screen';
import { t } from '@/locale';

export function MissingWorkout() {
    return (
        <Screen kind="subpage" title={t('workoutDetail.title')}>
            <EmptyState
                icon={SearchX}
                title={t('workoutDetail.missing.title')}
                action={{
                    label: t('workoutDetail.missing.action'),
                    onPress: () => router.dismissTo('/history'),
                }}
            />
        </Screen>
    );
}
