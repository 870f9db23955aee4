import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import MapPin from 'lucide-react-native/icons/map-pin';
import Music from 'lucide-react-native/icons/music';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { ButtonRow } from '@/components/buttons/button-row';
import { Screen } from '@/components/layout/screen';
import { Icon } from '@/components/typography/icon';
import { Text } from '@/components/typography/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { PermissionKind } from '@/ports/permissions';

const ICONS: Record<PermissionKind, LucideIcon> = {
    location: MapPin,
    backgroundLocation: Smartphone,
    musicLibrary: Music,
    notifications: Bell,
};

/** Gives the reason before the system asks. It is done whatever the user answers. */
export function PermissionStep({ kind, onDone }: { kind: PermissionKind; onDone: () => void }) {
    const { permissions } = useServices();
    const [isAsking, setIsAsking] = useState(false);

    async function requestPermission(): Promise<void> {
        setIsAsking(true);
        await permissions.requestPermission(kind);
        setIsAsking(false);
        onDone();
    }

    return (
        <Screen
            kind="subpage"
            title={t(`onboarding.permissions.${kind}.title`)}
            footer={
                <ButtonRow>
                    <Button
                        size="large"
                        variant="secondary"
                        label={t('onboarding.skip')}
                        isDisabled={isAsking}
                        onPress={onDone}
                    />
                    <Button
                        size="large"
                        label={t('onboarding.continue')}
                        isDisabled={isAsking}
                        onPress={requestPermission}
                    />
                </ButtonRow>
            }
        >
            <View style={styles.explanation}>
                <View style={styles.iconTile}>
                    <Icon icon={ICONS[kind]} color="onFill" size={48} />
                </View>
                <Text variant="title">{t(`onboarding.permissions.${kind}.headline`)}</Text>
                <Text color="textMuted">{t(`onboarding.permissions.${kind}.reason`)}</Text>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create(({ fills, radius, space }) => ({
    explanation: { flexGrow: 1, justifyContent: 'center', gap: space.gutter },
    iconTile: {
        alignSelf: 'flex-start',
        padding: space.lg,
        borderRadius: radius.card,
        backgroundColor: fills.green,
    },
}));
