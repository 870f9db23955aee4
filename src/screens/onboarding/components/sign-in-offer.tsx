import { router } from 'expo-router';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { Text } from '@/components/typography/text';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function SignInOffer() {
    const { hasServer } = useServices().account;
    const account = useAccount();
    if (!hasServer) return null;

    return account ? (
        <Text variant="caption" color="textMuted" numberOfLines={2} style={styles.status}>
            {t('account.signIn.signedInAs', { email: account.email })}
        </Text>
    ) : (
        <Button
            size="small"
            variant="secondary"
            label={t('account.signIn.title')}
            onPress={() => router.navigate('/sign-in')}
        />
    );
}

const styles = StyleSheet.create({
    status: { textAlign: 'center' },
});
