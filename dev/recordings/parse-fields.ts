import type { Position } from '@/workout/geo';

const NUMBER_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;

/** Null for an empty field. `label` locates the field in the error message. */
export function parseNumberField(text: string | undefined, label: string): number | null {
    const trimmed = text?.trim().replace('−', '-') ?? '';
    if (trimmed === '') return null;
    const value = Number(trimmed.replace(',', '.'));
    if (!NUMBER_PATTERN.test(trimmed) || !Number.isFinite(value)) {
        throw new Error(`${label} must be a number, got ${JSON.stringify(text)}`);
    }
    return value;
}

/** Null when both fields are empty. */
export function parsePositionFields(
    latText: string | undefined,
    lngText: string | undefined,
    label: string,
): Position | null {
    const lat = parseNumberField(latText, `${label}: lat`);
    const lng = parseNumberField(lngText, `${label}: lng`);
    if (lat === null && lng === null) return null;
    if (lat === null || lng === null) {
        throw new Error(`${label}: lat and lng must both be set or both be empty`);
    }
    if (Math.abs(lat) > 90 || Math.abs(lng) > 180) {
        throw new Error(`${label}: lat must be within ±90 and lng within ±180, got ${lat}, ${lng}`);
    }
    return { lat, lng };
}
