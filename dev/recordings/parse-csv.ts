import Papa from 'papaparse';
import { parseNumberField, parsePositionFields } from './parse-fields';
import {
    DEFAULT_ACCURACY_M,
    RECORDING_EVENTS,
    type RecordingEvent,
    type RecordingRow,
} from './recording';

const REQUIRED_COLUMNS = ['t', 'lat', 'lng'];

type Fields = Partial<Record<string, string>>;

function parseEvent(text: string | undefined, label: string): RecordingEvent | null {
    const name = text?.trim().toLowerCase();
    if (!name) return null;
    const event = RECORDING_EVENTS.find((candidate) => candidate === name);
    if (event) return event;
    throw new Error(`${label}: event must be pause, resume or kill, got ${JSON.stringify(text)}`);
}

function parseRow(fields: Fields, label: string): RecordingRow {
    const parseColumn = (name: string) => parseNumberField(fields[name], `${label}: ${name}`);
    const timeS = parseColumn('t');
    if (timeS === null) throw new Error(`${label}: t is empty`);
    const position = parsePositionFields(fields.lat, fields.lng, label);
    return {
        timeS,
        arrivalS: Math.max(timeS, parseColumn('arrives') ?? timeS),
        fix: position && {
            t: Math.round(timeS * 1000),
            ...position,
            accuracyM: parseColumn('accuracy') ?? DEFAULT_ACCURACY_M,
            speedMps: parseColumn('speed'),
            altitudeM: parseColumn('altitude'),
        },
        event: parseEvent(fields.event, label),
        referenceM: parseColumn('ref_m'),
    };
}

export function parseCsv(text: string): RecordingRow[] {
    const lines = text.split(/\r\n?|\n/);
    // Spreadsheets put titles and notes above the header.
    const headerIndex = Math.max(
        0,
        lines.findIndex((line) => /\blat\b/i.test(line) && /\blng\b/i.test(line)),
    );
    const { data, errors } = Papa.parse<string[]>(lines.slice(headerIndex).join('\n'), {
        skipEmptyLines: 'greedy',
    });
    const [header = [], ...records] = data;
    const columns = header.map((name) => name.trim().toLowerCase());
    const missingColumns = REQUIRED_COLUMNS.filter((name) => !columns.includes(name));
    if (missingColumns.length > 0) {
        throw new Error(
            `expected GPX, or CSV with a header row; missing columns: ${missingColumns.join(', ')}`,
        );
    }
    const repeatedColumn = columns.find((name, index) => name && columns.indexOf(name) < index);
    if (repeatedColumn) throw new Error(`column ${repeatedColumn} appears twice`);
    if (errors[0]) throw new Error(`invalid CSV: ${errors[0].message}`);

    return records.map((record, index) => {
        const label = `row ${headerIndex + index + 2}`;
        if (record.slice(columns.length).some((field) => field.trim() !== '')) {
            throw new Error(
                `${label}: ${record.length} fields for ${columns.length} columns; quote any decimal comma`,
            );
        }
        return parseRow(
            Object.fromEntries(columns.map((name, column) => [name, record[column]])),
            label,
        );
    });
}
