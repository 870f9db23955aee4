import { useEffect } from 'react';
import { Button } from '@/components/buttons/button';
import { navigateBack } from '@/components/navigation/navigate-back';
import { Text } from '@/components/typography/text';
import { useLocalWorkoutCount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

/** The last step of signing in. It leaves the screen once there is nothing to offer. */
export function UploadOffer() {
    const { sync } = useServices();
    const count = useLocalWorkoutCount();

    useEffect(() => {
        if (count === 0) navigateBack();
    }, [count]);

    if (count === 0) return null;
    return (
        <>
            <Text role="heading" variant="subheading">
                {t('account.upload.title', { count })}
            </Text>
            <Text color="textMuted">{t('account.upload.body', { count })}</Text>
            <Button
                label={t('account.upload.confirm')}
                onPress={() => sync.uploadLocalWorkouts()}
            />
            <Button
                variant="secondary"
                label={t('account.upload.decline')}
                onPress={navigateBack}
            />
        </>
    );
}
