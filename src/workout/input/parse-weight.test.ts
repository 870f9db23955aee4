import { convertWeight, parseWeight } from './parse-weight';

test.each([
    ['72,5', 72.5],
    ['72.5', 72.5],
    [' 80 KG ', 80],
    ['65 kilos', 65],
    ['20', 20],
    ['300', 300],
])('%j is %d kg', (text, expectedKg) => {
    expect(parseWeight(text, 'kg')).toEqual({ value: expectedKg, error: null });
});

test('a bare number is in the selected unit', () => {
    expect(parseWeight('135', 'lb').value).toBeCloseTo(61.235, 3);
});

test('a typed unit overrides the selected one', () => {
    expect(parseWeight('135 lbs', 'kg').value).toBeCloseTo(61.235, 3);
});

test.each([45, 135, 150.5, 199.9, 661])('%d lb reads back as typed', (pounds) => {
    expect(convertWeight(parseWeight(String(pounds), 'lb').value, 'lb')).toBe(pounds);
});

test.each([
    ['', 'empty'],
    ['heavy', 'notANumber'],
    ['-70', 'notANumber'],
    ['72,500', 'ambiguousComma'],
    ['11 st', 'unknownUnit'],
    ['19.9', 'outOfRange'],
    ['300.1', 'outOfRange'],
    ['44 lb', 'outOfRange'],
])('%j is refused as %s', (text, error) => {
    expect(parseWeight(text, 'kg')).toEqual({ value: null, error });
});
