import type { GameCenterProof } from '@rubato/contract';
import type { Knex } from 'knex';
import { verify, X509Certificate } from 'node:crypto';
import { ApiError } from '../http/api-error';
import { assertSuccess, fetchUpstream } from '../upstream';
import type { GameCenterSettings } from './settings';

const MAX_PROOF_AGE_MS = 10 * 60_000;

function assertProof(isValid: boolean, message: string): void {
    if (!isValid) throw new ApiError('invalidProof', message);
}

async function fetchCertificate(
    settings: GameCenterSettings,
    url: string,
): Promise<X509Certificate> {
    const prefix = `${settings.GAME_CENTER_PUBLIC_KEY_URL}/`;
    const isAllowed = url.startsWith(prefix) && /^\w[\w.-]*$/.test(url.slice(prefix.length));
    assertProof(isAllowed, `publicKeyUrl must be a file in ${prefix}`);

    const response = await fetchUpstream(url);
    assertProof(
        response.ok || response.status >= 500,
        `publicKeyUrl responded with HTTP ${response.status}`,
    );
    assertSuccess(response, 'Game Center');
    return new X509Certificate(response.body);
}

function isCertificateTrusted(certificate: X509Certificate, issuers: X509Certificate[]): boolean {
    const now = Date.now();
    return (
        now >= Date.parse(certificate.validFrom) &&
        now <= Date.parse(certificate.validTo) &&
        issuers.some(
            (issuer) => certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey),
        )
    );
}

/** Throws unless Game Center recently signed `teamPlayerId` for this app. */
export async function verifyGameCenterProof(
    settings: GameCenterSettings,
    proof: GameCenterProof,
): Promise<void> {
    assertProof(
        Math.abs(Date.now() - proof.timestampMs) <= MAX_PROOF_AGE_MS,
        `timestampMs must be within ${MAX_PROOF_AGE_MS} ms of the current time`,
    );
    const certificate = await fetchCertificate(settings, proof.publicKeyUrl);
    assertProof(
        isCertificateTrusted(certificate, settings.GAME_CENTER_CA_CERTIFICATES),
        'The certificate at publicKeyUrl is expired or has an untrusted issuer',
    );

    const timestamp = Buffer.alloc(8);
    timestamp.writeBigUInt64BE(BigInt(proof.timestampMs));
    const payload = Buffer.concat([
        Buffer.from(proof.teamPlayerId),
        Buffer.from(settings.GAME_CENTER_BUNDLE_ID),
        timestamp,
        Buffer.from(proof.salt, 'base64'),
    ]);
    const signature = Buffer.from(proof.signature, 'base64');
    assertProof(
        verify('sha256', payload, certificate.publicKey, signature),
        'signature is invalid',
    );
}

/** The signature does not cover `gamePlayerId`, so the first pairing of the two ids is final. */
export async function bindGamePlayerId(
    trx: Knex.Transaction,
    userId: string,
    proof: GameCenterProof,
): Promise<void> {
    const binding = { team_player_id: proof.teamPlayerId, game_player_id: proof.gamePlayerId };
    await trx('game_center_bindings')
        .insert({ ...binding, user_id: userId })
        .onConflict()
        .ignore();
    const matchCount = await trx('game_center_bindings').where(binding).update({ user_id: userId });
    assertProof(matchCount === 1, 'teamPlayerId or gamePlayerId is bound to another player');
}
