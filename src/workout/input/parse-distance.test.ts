import { parseDistance } from './parse-distance';

test.each([
    ['5,5', 5500],
    ['5.5', 5500],
    ['.5', 500],
    [' 10 ', 10_000],
    ['10k', 10_000],
    ['10 KM', 10_000],
    ['3 mi', 4828.032],
    ['2 Miles', 3218.688],
    ['800 m', 800],
    ['0,125', 125],
    ['42.195', 42_195],
    ['10 000 m', 10_000],
    ['0.1', 100],
    ['200', 200_000],
    ['5.', 5000],
])('%j is %d m', (text, expectedM) => {
    expect(parseDistance(text, 'km')).toEqual({ value: expectedM, error: null });
});

test('a bare number is in the user’s units', () => {
    expect(parseDistance('2', 'mi').value).toBe(3218.688);
});

test.each([
    [' ', 'empty'],
    ['far', 'notANumber'],
    ['-5', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1e2', 'notANumber'],
    ['5 5', 'notANumber'],
    ['1,000', 'ambiguousComma'],
    ['5 yards', 'unknownUnit'],
    ['0.09', 'outOfRange'],
    ['125 mi', 'outOfRange'],
])('%j is refused as %s', (text, error) => {
    expect(parseDistance(text, 'km')).toEqual({ value: null, error });
});
