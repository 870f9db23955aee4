import { useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ConfirmDialog } from '@/components/feedback/confirm-dialog';
import { ChipGroup } from '@/components/forms/chip-group';
import { MusicFollowsPicker } from '@/components/forms/music-follows-picker';
import { useAppStore } from '@/hooks/use-app-store';
import { useServices } from '@/hooks/use-services';
import { t } from '@/locale';
import type { StoreStates } from '@/stores';

const MODES = ['picked', 'shuffled', 'voiceOnly'] as const;
type Mode = (typeof MODES)[number];

function getMode({ pickedTracks }: StoreStates['playlist']): Mode {
    if (pickedTracks === null) return 'shuffled';
    return pickedTracks.length > 0 ? 'picked' : 'voiceOnly';
}

export function PlaylistOptions({ onBrowse }: { onBrowse: () => void }) {
    const { playlist } = useServices();
    const mode = useAppStore('playlist', getMode);
    const [unconfirmedMode, setUnconfirmedMode] = useState<Mode | null>(null);

    function applyMode(next: Mode | null): void {
        setUnconfirmedMode(null);
        if (next === 'shuffled') playlist.selectShuffledLibrary();
        if (next === 'voiceOnly') playlist.selectVoiceOnly();
    }

    function selectMode(next: Mode): void {
        if (next === 'picked') onBrowse();
        else if (mode === 'picked') setUnconfirmedMode(next);
        else applyMode(next);
    }

    return (
        <View style={styles.options}>
            <MusicFollowsPicker />
            <ChipGroup
                label={t('music.modes.label')}
                options={MODES.map((value) => ({ value, label: t(`music.modes.${value}`) }))}
                value={mode}
                onChange={selectMode}
            />
            <ConfirmDialog
                isVisible={unconfirmedMode !== null}
                title={t('music.replaceDialog.title')}
                body={t('music.replaceDialog.body')}
                confirmLabel={t('music.replaceDialog.action')}
                onConfirm={() => applyMode(unconfirmedMode)}
                onCancel={() => setUnconfirmedMode(null)}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    options: { gap: theme.space.gutter, paddingTop: theme.space.sm },
}));
