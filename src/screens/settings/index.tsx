import { StyleSheet } from 'react-native-unistyles';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { AccountGroup } from './components/account-group';
import { NotesGroup } from './components/notes-group';
import { ThemePicker } from './components/theme-picker';
import { WorkoutsGroup } from './components/workouts-group';

export function SettingsScreen() {
    const { deviceInfo } = useServices();
    return (
        <Screen kind="tab" title={t('common.tabs.settings')}>
            <WorkoutsGroup />
            <AccountGroup />
            <ThemePicker />
            <NotesGroup />
            <Text variant="caption" color="textMuted" style={styles.version}>
                {t('settings.version', { version: deviceInfo.appVersion })}
            </Text>
        </Screen>
    );
}

const styles = StyleSheet.create({
    version: { textAlign: 'center' },
});
