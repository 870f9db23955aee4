import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** Stays in UTC mode, so that the phone's current zone and its daylight saving play no part. */
function formatAtOffset(isoTime: string, utcOffsetMin: number, pattern: string): string {
    return dayjs.utc(isoTime).add(utcOffsetMin, 'minute').format(pattern);
}

/** "6 Mar 2027" */
export function formatDate(isoTime: string, utcOffsetMin: number): string {
    return formatAtOffset(isoTime, utcOffsetMin, 'D MMM YYYY');
}

/** "Sat 6 Mar 2027, 23:10" */
export function formatDateTime(isoTime: string, utcOffsetMin: number): string {
    return formatAtOffset(isoTime, utcOffsetMin, 'ddd D MMM YYYY, HH:mm');
}

/** "2027-03-06-2310" */
export function formatFileTimestamp(isoTime: string, utcOffsetMin: number): string {
    return formatAtOffset(isoTime, utcOffsetMin, 'YYYY-MM-DD-HHmm');
}
