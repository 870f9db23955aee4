import { parseCsv } from './parse-csv';
import { parseGpx } from './parse-gpx';
import { type RecordingRow } from './recording';

const MAX_DURATION_S = 7 * 24 * 3600;

/** Parses GPX or CSV. Throws an `Error` that names the row and the cause. */
export function parseRecording(content: string): RecordingRow[] {
    const text = content.trim();
    const rows = text.startsWith('<') ? parseGpx(text) : parseCsv(text);
    const [firstRow] = rows;
    if (!firstRow) throw new Error('the file has no track points');
    const lateRow = rows.find((row) => row.arrivalS - firstRow.timeS > MAX_DURATION_S);
    if (lateRow) {
        throw new Error(
            `the row at t=${lateRow.timeS} is past the limit of ${MAX_DURATION_S} s; t must be in seconds`,
        );
    }
    return rows;
}
