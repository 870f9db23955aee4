import { parseRecording } from './parse-recording';

const CLEAN_CSV = 't,lat,lng,speed\n0,51.5,-0.1,\n1.5,51.6,-0.2,2.5\n';

test('missing accuracy is 5 m and missing speed is unknown', () => {
    expect(parseRecording(CLEAN_CSV)[0].fix).toMatchObject({ accuracyM: 5, speedMps: null });
});

test.each([
    ['a byte order mark and CRLF', `\ufeff${CLEAN_CSV.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', CLEAN_CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['capitals and spaces', CLEAN_CSV.toUpperCase().replaceAll(',', ' , ')],
    [
        'other column order and an unknown column',
        'speed,note,lng,lat,t\n,a,-0.1,51.5,0\n\n2.5,b,-0.2,51.6,1.5',
    ],
])('CSV with %s reads the same', (_name, text) => {
    expect(parseRecording(text)).toEqual(parseRecording(CLEAN_CSV));
});

test.each([
    ['', 'missing columns: t, lat, lng'],
    ['t,lat\n0,1', 'missing columns: lng'],
    ['t,lat,lng', 'no track points'],
    ['t,lat,lng\n0,north,1', 'row 2: lat must be a number, got "north"'],
    ['t,lat,lng\n0,91,1', 'row 2: lat must be within ±90'],
    ['t,lat,lng\n0,51,', 'both be set or both be empty'],
    ['t,lat,lng\n0,51,5,1,5', 'quote any decimal comma'],
    ['t,lat,lng,event\n0,,,stop', 'event must be pause, resume or kill'],
    ['t,lat,lng\n0,1,1\n9000000,1,1', 'past the limit'],
    ['<gpx><trk></gpx>', 'invalid XML'],
    ['<gpx><trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk></gpx>', '<time> is missing'],
])('%j is refused with "%s"', (text, message) => {
    expect(() => parseRecording(text)).toThrow(message);
});

test('the time between GPX segments is a manual pause', () => {
    const segments = ['09:00', '09:01'].map(
        (time) =>
            `<trkseg><trkpt lat="1" lon="2"><time>2027-01-01T${time}:00Z</time></trkpt></trkseg>`,
    );
    const rows = parseRecording(`<gpx><trk>${segments.join('')}</trk></gpx>`);
    expect(rows.map(({ timeS, event }) => [timeS, event])).toEqual([
        [0, null],
        [0, 'pause'],
        [60, 'resume'],
        [60, null],
    ]);
});
