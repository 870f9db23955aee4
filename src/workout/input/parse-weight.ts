import { roundTo } from '@/utils/math';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../profile';
import { KILOGRAMS_PER_UNIT, type WeightUnit } from '../units';
import { parseQuantity, type ParseResult, type QuantityError } from './parse-quantity';

export type WeightError = QuantityError | 'outOfRange';

const KILOGRAMS_PER_TYPED_UNIT = new Map([
    ...['kg', 'kilo', 'kilogram'].map((name) => [name, KILOGRAMS_PER_UNIT.kg] as const),
    ...['lb', 'pound'].map((name) => [name, KILOGRAMS_PER_UNIT.lb] as const),
]);

/** A body weight in kilograms, unrounded so that it reads back as typed. */
export function parseWeight(text: string, unit: WeightUnit): ParseResult<WeightError> {
    const result = parseQuantity(text, KILOGRAMS_PER_TYPED_UNIT, unit);
    if (result.error || (result.value >= MIN_WEIGHT_KG && result.value <= MAX_WEIGHT_KG))
        return result;
    return { value: null, error: 'outOfRange' };
}

export function convertWeight(weightKg: number, unit: WeightUnit): number {
    return roundTo(weightKg / KILOGRAMS_PER_UNIT[unit], 2);
}
