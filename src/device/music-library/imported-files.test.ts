import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { nativeSystem } from '../../../test/device/native/system';
import { resolveTrackSource } from '.';
import { deleteImportedFile, importFiles } from './imported-files';

const ids = { createUuid: randomUUID };
const picker = nativeSystem.ExpoDocumentPicker;

function pickFiles(...names) {
    const assets = names.map((name, index) => {
        const cachedCopy = new File(Paths.cache, randomUUID());
        cachedCopy.write(`audio ${index}`);
        return { name, uri: cachedCopy.uri };
    });
    picker.getDocumentAsync.mockResolvedValue({ canceled: false, assets });
    return importFiles(ids);
}

const getPlayedFile = (track) => new File(resolveTrackSource(track).uri);

test('moves a pick into the document directory, keeping its extension', async () => {
    const [track] = await pickFiles('100% #1 hit?.MP3');
    expect(getPlayedFile(track).uri).toMatch(
        new RegExp(`^${Paths.document.uri}music/[\\w-]+\\.mp3$`),
    );
});

test('stores no path, because the container moves with each update', async () => {
    const [track] = await pickFiles('Song.mp3');
    expect(JSON.stringify(track)).not.toContain('/');
});

test('keeps two picks with the same name apart', async () => {
    const tracks = await pickFiles('Song.mp3', 'Song.mp3');
    expect(tracks.map((track) => getPlayedFile(track).textSync())).toEqual(['audio 0', 'audio 1']);
});

test('imports nothing when the picker is cancelled', async () => {
    picker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await importFiles(ids)).toEqual([]);
});

test('deletes the copy', async () => {
    const [track] = await pickFiles('Song.mp3');
    await deleteImportedFile(track);
    expect(getPlayedFile(track).exists).toBe(false);
});

test('accepts the deletion of a copy that is already gone', async () => {
    const [track] = await pickFiles('Song.mp3');
    await deleteImportedFile(track);
    await expect(deleteImportedFile(track)).resolves.toBeUndefined();
});
