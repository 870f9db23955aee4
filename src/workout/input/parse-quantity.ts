export type ParseResult<Error> = { value: number; error: null } | { value: null; error: Error };
export type QuantityError = 'empty' | 'notANumber' | 'ambiguousComma' | 'unknownUnit';

const QUANTITY_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*([a-z]*)\.?$/;
const GROUPING_SPACE_PATTERN = /(\d) (?=\d{3}(\D|$))/g;
/** "1,000" is one thousand in some countries and one in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Parses a typed number with an optional unit, and multiplies it by that unit's factor. */
export function parseQuantity(
    text: string,
    unitFactors: Map<string, number>,
    defaultUnit: string,
): ParseResult<QuantityError> {
    const normalized = text
        .normalize('NFKC')
        .trim()
        .toLowerCase()
        .replace(GROUPING_SPACE_PATTERN, '$1');
    if (normalized === '') return { value: null, error: 'empty' };
    const [, digits, unit] = QUANTITY_PATTERN.exec(normalized) ?? [];
    if (!digits) return { value: null, error: 'notANumber' };
    if (AMBIGUOUS_PATTERN.test(digits)) return { value: null, error: 'ambiguousComma' };
    const factor = unitFactors.get(unit ? unit.replace(/s$/, '') : defaultUnit);
    if (!factor) return { value: null, error: 'unknownUnit' };
    return { value: Number(digits.replace(',', '.')) * factor, error: null };
}
