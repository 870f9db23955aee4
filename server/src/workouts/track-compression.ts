import type { EncodedTrack } from '@rubato/contract';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

/** Runs on the thread pool, and is faster than PostgreSQL's own compression of a json column. */
export function compressTrack(track: EncodedTrack): Promise<Buffer> {
    return promisify(gzip)(JSON.stringify(track), { level: constants.Z_BEST_SPEED });
}

export async function decompressTrack(compressedTrack: Buffer): Promise<EncodedTrack> {
    return JSON.parse((await promisify(gunzip)(compressedTrack)).toString());
}
