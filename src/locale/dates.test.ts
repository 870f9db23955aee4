import { formatDate, formatDateTime } from './dates';

test.each([
    [0, 'Sat 6 Mar 2027, 23:10'],
    [-300, 'Sat 6 Mar 2027, 18:10'],
    [345, 'Sun 7 Mar 2027, 04:55'],
])('23:10 UTC at an offset of %d minutes is %s', (utcOffsetMin, expectedText) => {
    expect(formatDateTime('2027-03-06T23:10:00Z', utcOffsetMin)).toBe(expectedText);
});

test('the offset can move a date into the year before', () => {
    expect(formatDate('2027-01-01T03:00:00Z', -300)).toBe('31 Dec 2026');
});
