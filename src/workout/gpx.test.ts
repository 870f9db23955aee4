import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createTimedPoints } from '../../test/support/timed-points';
import { createGpx } from './gpx';

const WORKOUT = { activity: 'run', startedAt: '2027-03-06T09:00:00.000Z', title: 'Run', notes: '' };
const POINT = {
    t: Date.parse(WORKOUT.startedAt),
    lat: 51.5,
    lng: -1e-7,
    accuracyM: 4.5,
    altitudeM: 0,
    speedMps: 2.78,
    distanceM: 0,
};

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (name) => ['trkseg', 'trkpt'].includes(name),
});

function exportAndParse({ text = {}, points = [POINT], pauses = [] } = {}) {
    const xml = createGpx({ ...WORKOUT, ...text }, { points, pauses });
    expect(XMLValidator.validate(xml)).toBe(true);
    return parser.parse(xml).gpx;
}

test('the document is GPX 1.1, and declares the namespace of its extensions', () => {
    expect(exportAndParse()).toMatchObject({
        version: '1.1',
        xmlns: 'http://www.topografix.com/GPX/1/1',
        'xmlns:rubato': 'urn:rubato:gpx:1',
    });
});

test('a point holds plain decimals, with accuracy and speed as extensions', () => {
    expect(exportAndParse().trk.trkseg[0].trkpt[0]).toEqual({
        lat: '51.5000000',
        lon: '-0.0000001',
        ele: '0.0',
        time: '2027-03-06T09:00:00.000Z',
        extensions: { 'rubato:accuracy': '4.5', 'rubato:speed': '2.78' },
    });
});

test('an unknown altitude or speed is left out', () => {
    const points = [{ ...POINT, altitudeM: null, speedMps: null }];
    expect(createGpx(WORKOUT, { points, pauses: [] })).not.toMatch(/<ele|<rubato:speed/);
});

test.each([
    '🏃‍♀️ Läufchen 走る',
    `"Tom's" loop`,
    '<&>',
    '</name><trkseg/>',
    ']]> &amp; <!--',
    '$& 007',
])('%j stays text in the title and the notes', (text) => {
    const { trk } = exportAndParse({ text: { title: text, notes: text } });
    expect(trk).toMatchObject({ name: text, desc: text });
});

test('characters that XML cannot hold are dropped', () => {
    expect(exportAndParse({ text: { title: 'a\u0000b\u001bc\ud83d' } }).trk.name).toBe('abc');
});

test.each([
    ['manual', [4, 7]],
    ['interruption', [4, 7]],
    ['auto', [11]],
])('a pause of kind %s gives segments of %j points', (kind, expectedPointCounts) => {
    const pauses = [{ kind, startMs: 3100, endMs: 3900 }];
    const { trk } = exportAndParse({ points: createTimedPoints([[3, 10]]), pauses });
    expect(trk.trkseg.map(({ trkpt }) => trkpt.length)).toEqual(expectedPointCounts);
});
