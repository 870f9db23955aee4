import { createTrack } from '../../dev/stand-ins/fake-music-library';
import { VirtualPhone } from '../../dev/stand-ins/virtual-phone';

let phone;
beforeEach(() => {
    phone = new VirtualPhone();
});

async function listQueueTitles() {
    return (await phone.services.playlist.createQueue()).map((track) => track.title);
}

test('until the user picks, the queue is the whole library shuffled', async () => {
    const titles = Array.from({ length: 50 }, (_, index) => `Song ${index + 10}`);
    phone.musicLibrary.songs = titles.map((title) => createTrack(title));
    await phone.launchApp();
    const queueTitles = await listQueueTitles();
    expect(queueTitles).not.toEqual(titles);
    expect(queueTitles.sort()).toEqual(titles);
});

test('without the permission, the queue is empty', async () => {
    phone.permissions.state.musicLibrary = 'denied';
    await phone.launchApp();
    expect(await listQueueTitles()).toEqual([]);
});

test('picks keep their order across a restart', async () => {
    const { playlist } = await phone.launchApp();
    ['A', 'B', 'C'].forEach((title) => playlist.addTrack(createTrack(title)));
    playlist.moveTrack(createTrack('C'), 0);
    playlist.removeTrack(createTrack('A'));
    phone.killApp();
    await phone.launchApp();
    expect(await listQueueTitles()).toEqual(['C', 'B']);
});

describe('an imported file', () => {
    const file = createTrack('mix.mp3', { source: 'file' });
    beforeEach(async () => {
        phone.musicLibrary.filesToImport = [file];
        await (await phone.launchApp()).playlist.importFiles();
    });

    test('joins the playlist', async () => {
        expect(await listQueueTitles()).toEqual(['mix.mp3']);
    });

    test('leaves both the playlist and the phone when deleted', async () => {
        phone.services.playlist.deleteImportedFile(file);
        expect(await listQueueTitles()).toEqual([]);
        expect(phone.musicLibrary.deletedFiles).toEqual([file]);
    });
});
