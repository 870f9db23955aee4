import {
    splitTrackAtPauses,
    type Activity,
    type RecordedPoint,
    type Track,
    type WorkoutSummary,
} from '@rubato/contract';
import XmlBuilder from 'fast-xml-builder';

/** The values of `<type>` that other fitness apps recognise. */
const TRACK_TYPES: Record<Activity, string> = {
    run: 'running',
    jog: 'running',
    walk: 'walking',
    cycle: 'cycling',
};

/** XML 1.0 cannot hold these, even escaped: most control characters, and lone surrogates. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function createTrackPointElement(point: RecordedPoint) {
    return {
        // Fixed notation, because GPX's decimals allow no exponent.
        '@_lat': point.lat.toFixed(7),
        '@_lon': point.lng.toFixed(7),
        ele: point.altitudeM?.toFixed(1),
        time: new Date(point.t).toISOString(),
        extensions: {
            'rubato:accuracy': point.accuracyM.toFixed(1),
            'rubato:speed': point.speedMps?.toFixed(2),
        },
    };
}

/** A GPX 1.1 document with every stored point, and a segment for each stretch between pauses. */
export function createGpx(
    workout: Pick<WorkoutSummary, 'activity' | 'startedAt' | 'title' | 'notes'>,
    track: Track,
): string {
    return new XmlBuilder({ ignoreAttributes: false }).build({
        '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
        gpx: {
            '@_version': '1.1',
            '@_creator': 'Rubato',
            '@_xmlns': 'http://www.topografix.com/GPX/1/1',
            '@_xmlns:rubato': 'urn:rubato:gpx:1',
            metadata: { time: workout.startedAt },
            trk: {
                name: workout.title.replace(NON_XML_CHARACTERS, ''),
                desc: workout.notes.replace(NON_XML_CHARACTERS, '') || undefined,
                type: TRACK_TYPES[workout.activity],
                trkseg: splitTrackAtPauses(track).map((points) => ({
                    trkpt: points.map(createTrackPointElement),
                })),
            },
        },
    });
}
