import { randomUUID } from 'expo-crypto';
import type { IdGenerator } from '@/ports/system';

export function createIdGenerator(): IdGenerator {
    return { createUuid: randomUUID };
}
