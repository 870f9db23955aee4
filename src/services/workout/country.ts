import type { Position } from '@/workout/geo';

/** The ISO 3166-1 code from an offline border lookup, or null at sea. */
export async function findCountryCode({ lat, lng }: Position): Promise<string | null> {
    // 620 kB of borders, loaded only when a workout ends.
    const { iso1A2Code } = await import('@rapideditor/country-coder');
    return iso1A2Code([lng, lat]);
}
