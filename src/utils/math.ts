export function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value));
}

export function roundTo(value: number, decimalCount: number): number {
    const scale = 10 ** decimalCount;
    return Math.round(value * scale) / scale;
}
