import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { ActivityPicker } from '@/components/forms/activity-picker';
import { Card } from '@/components/layout/card';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { SignInOffer } from './sign-in-offer';
import { TempoIllustration } from './tempo-illustration';

export function WelcomeStep({ onDone }: { onDone: () => void }) {
    const { profile } = useServices();
    const selectedActivity = useAppStore('profile', (state) => state.activity);
    return (
        <Screen
            kind="standalone"
            title={t('onboarding.welcome.title')}
            footer={
                <>
                    <Button size="large" label={t('onboarding.continue')} onPress={onDone} />
                    <SignInOffer />
                </>
            }
        >
            <Card style={styles.banner}>
                <TempoIllustration />
                <Text variant="heading" color="onFill">
                    {t('onboarding.welcome.tagline')}
                </Text>
            </Card>
            <Text variant="label">{t('onboarding.welcome.activityQuestion')}</Text>
            <ActivityPicker
                isLabelHidden
                value={selectedActivity}
                onChange={(activity) => profile.updateProfile({ activity })}
            />
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    banner: { flexGrow: 1, backgroundColor: theme.fills.green },
}));
