import { roundTo } from '@/utils/math';
import { isTargetDistanceInRange } from '../goal';
import { METERS_PER_UNIT, type Units } from '../units';
import { parseQuantity, type ParseResult, type QuantityError } from './parse-quantity';

export type DistanceError = QuantityError | 'outOfRange';

const METERS_PER_TYPED_UNIT = new Map<string, number>([
    ...['m', 'meter', 'metre'].map((name) => [name, 1] as const),
    ...['k', 'km', 'kilometer', 'kilometre'].map((name) => [name, METERS_PER_UNIT.km] as const),
    ...['mi', 'mile'].map((name) => [name, METERS_PER_UNIT.mi] as const),
]);

/** A target distance in metres. A bare number is in `units`. */
export function parseDistance(text: string, units: Units): ParseResult<DistanceError> {
    const result = parseQuantity(text, METERS_PER_TYPED_UNIT, units);
    if (result.error) return result;
    const value = roundTo(result.value, 3);
    return isTargetDistanceInRange(value)
        ? { value, error: null }
        : { value: null, error: 'outOfRange' };
}
