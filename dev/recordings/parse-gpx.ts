import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parseNumberField, parsePositionFields } from './parse-fields';
import { DEFAULT_ACCURACY_M, type RecordingRow } from './recording';

interface GpxPoint {
    lat?: string;
    lon?: string;
    time?: string;
    ele?: string;
    speed?: string;
    extensions?: { accuracy?: string; speed?: string; TrackPointExtension?: { speed?: string } };
}

interface GpxDocument {
    gpx?: { trk?: { trkseg?: { trkpt?: GpxPoint[] }[] }[] };
}

const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => ['trk', 'trkseg', 'trkpt'].includes(name),
});

function parsePoint(point: GpxPoint, startMs: number, label: string): RecordingRow {
    const t = Date.parse(point.time ?? '') - startMs;
    if (Number.isNaN(t)) throw new Error(`${label}: <time> is missing or not ISO 8601`);
    const position = parsePositionFields(point.lat, point.lon, label);
    if (!position) throw new Error(`${label}: lat and lon are missing`);
    const { accuracy, speed, TrackPointExtension } = point.extensions ?? {};
    const fix = {
        t,
        ...position,
        accuracyM: parseNumberField(accuracy, `${label}: accuracy`) ?? DEFAULT_ACCURACY_M,
        speedMps: parseNumberField(
            speed ?? TrackPointExtension?.speed ?? point.speed,
            `${label}: speed`,
        ),
        altitudeM: parseNumberField(point.ele, `${label}: ele`),
    };
    return { timeS: t / 1000, arrivalS: t / 1000, fix, event: null, referenceM: null };
}

/** The time between two track segments becomes a manual pause. */
export function parseGpx(text: string): RecordingRow[] {
    const validation = XMLValidator.validate(text);
    if (validation !== true) {
        throw new Error(`invalid XML on line ${validation.err.line}: ${validation.err.msg}`);
    }
    const document: GpxDocument = parser.parse(text);
    const segments = (document.gpx?.trk ?? [])
        .flatMap((track) => track.trkseg ?? [])
        .map((segment) => segment.trkpt ?? [])
        .filter((points) => points.length > 0);
    const startMs = Date.parse(segments[0]?.[0]?.time ?? '');

    const rows: RecordingRow[] = [];
    segments.forEach((points, segmentIndex) => {
        points.forEach((point, pointIndex) => {
            const row = parsePoint(
                point,
                startMs,
                `segment ${segmentIndex + 1}, point ${pointIndex + 1}`,
            );
            const previousRow = rows.at(-1);
            if (pointIndex === 0 && previousRow) {
                rows.push({ ...previousRow, fix: null, event: 'pause' });
                rows.push({ ...row, fix: null, event: 'resume' });
            }
            rows.push(row);
        });
    });
    return rows;
}
