import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { MusicTrack } from '@/ports/music-library';
import type { IdGenerator } from '@/ports/system';
import { parseAudioFileName } from './file-names';

function getMusicDirectory(): Directory {
    return new Directory(Paths.document, 'music');
}

/** The locator is only a file name, because iOS moves the app's container on each update. */
export function getImportedFile(track: MusicTrack): File {
    return new File(getMusicDirectory(), track.locator);
}

async function importFile(asset: DocumentPickerAsset, uuid: string): Promise<MusicTrack> {
    const { title, extension, isProtected } = parseAudioFileName(asset.name);
    const track: MusicTrack = {
        id: `file:${uuid}`,
        source: 'file',
        // iOS picks the decoder by the extension.
        locator: `${uuid}${extension}`,
        title,
        artist: null,
        durationS: null,
        isProtected,
    };
    // The picker's copy is in the cache, which the system may clear.
    await new File(asset.uri).move(getImportedFile(track));
    return track;
}

export async function importFiles(ids: IdGenerator): Promise<MusicTrack[]> {
    const { assets } = await getDocumentAsync({ type: 'audio/*', multiple: true });
    if (!assets) return [];
    getMusicDirectory().create({ idempotent: true });
    return Promise.all(assets.map((asset) => importFile(asset, ids.createUuid())));
}

export async function deleteImportedFile(track: MusicTrack): Promise<void> {
    if (track.source !== 'file') return;
    const file = getImportedFile(track);
    if (file.exists) file.delete();
}
