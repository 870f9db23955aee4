import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChipGroup } from '@/components/forms/chip-group';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/typography/text';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import { BrowseOptions } from './components/browse-options';
import { PlaylistOptions } from './components/playlist-options';
import { AvailableTrackRow, PickedTrackRow } from './components/track-rows';
import { createListItems, type ListItem, type MusicView } from './list-items';

const VIEW_OPTIONS = (['playlist', 'browse'] as const).map((value) => ({
    value,
    label: t(`music.views.${value}`),
}));

function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'picked')
        return <PickedTrackRow track={item.track} index={item.index} isLast={item.isLast} />;
    if (item.type === 'available')
        return <AvailableTrackRow track={item.track} isPicked={item.isPicked} />;
    return (
        <View style={styles.heading}>
            <Text role="heading" variant="subheading">
                {item.title}
            </Text>
            {item.hint && (
                <Text variant="caption" color="textMuted">
                    {item.hint}
                </Text>
            )}
        </View>
    );
}

export function MusicScreen() {
    const { playlist } = useServices();
    const { songs, importedTracks, pickedTracks } = useAppStore('playlist', (state) => state);
    const [view, setView] = useState<MusicView>('playlist');
    const [query, setQuery] = useState('');
    const tracksBySource = {
        beat: playlist.listBeats(),
        file: importedTracks,
        library: songs ?? [],
    };

    useEffect(() => void playlist.refreshSongs(), [playlist]);

    return (
        <Screen kind="subpage" title={t('music.title')} hasOwnScrolling>
            <ChipGroup
                isLabelHidden
                label={t('music.title')}
                options={VIEW_OPTIONS}
                value={view}
                onChange={setView}
            />
            <FlashList
                key={view}
                data={createListItems(view, { pickedTracks, tracksBySource, query })}
                renderItem={renderItem}
                keyExtractor={(item) => item.key}
                getItemType={(item) => item.type}
                keyboardShouldPersistTaps="handled"
                keyboardDismissMode="on-drag"
                maintainVisibleContentPosition={{ disabled: true }}
                ListHeaderComponent={
                    view === 'playlist' ? (
                        <PlaylistOptions onBrowse={() => setView('browse')} />
                    ) : (
                        <BrowseOptions query={query} onQueryChange={setQuery} />
                    )
                }
                ListEmptyComponent={
                    <Text color="textMuted" style={styles.heading}>
                        {t('music.noMatches', { query })}
                    </Text>
                }
            />
        </Screen>
    );
}

const styles = StyleSheet.create((theme) => ({
    heading: { paddingTop: theme.space.card, paddingBottom: theme.space.xs },
}));
