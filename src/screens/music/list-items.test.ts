import { createTrack } from '../../../dev/stand-ins/fake-music-library';
import { createListItems } from './list-items';

const library = [
    ...Array.from({ length: 4999 }, (_, index) => createTrack(`Song ${index}`)),
    createTrack('Don’t Stop', { artist: 'Café Noir' }),
];

function searchTitles(query) {
    const tracksBySource = { beat: [], file: [], library };
    return createListItems('browse', { pickedTracks: null, tracksBySource, query }).flatMap(
        (item) => item.track?.title ?? [],
    );
}

test('all 5,000 songs of a library are listed', () => {
    expect(searchTitles('')).toHaveLength(5000);
});

test.each(["don't", '  STOP ', 'cafe', 'noir stop'])(
    'the query %j finds the last song',
    (query) => {
        expect(searchTitles(query)).toEqual(['Don’t Stop']);
    },
);
