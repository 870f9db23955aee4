import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/buttons/button';
import { PermissionNotice } from '@/components/feedback/permission-notice';
import { TextField } from '@/components/forms/text-field';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';

export function BrowseOptions({
    query,
    onQueryChange,
}: {
    query: string;
    onQueryChange: (query: string) => void;
}) {
    const { playlist } = useServices();
    return (
        <View style={styles.options}>
            <TextField
                isLabelHidden
                label={t('music.search')}
                placeholder={t('music.search')}
                value={query}
                onChangeText={onQueryChange}
                autoCorrect={false}
                returnKeyType="search"
            />
            {query === '' && (
                <>
                    <Button
                        size="small"
                        variant="secondary"
                        icon={FolderPlus}
                        label={t('music.addFromFiles')}
                        onPress={() => playlist.importFiles()}
                    />
                    <PermissionNotice
                        kind="musicLibrary"
                        title={t('music.libraryLocked.title')}
                        body={t('music.libraryLocked.body')}
                    />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    options: { gap: theme.space.md },
}));
