import { generateKeyPair, type KeyPairKeyObjectResult } from 'node:crypto';
import { promisify } from 'node:util';
import { md, pki } from 'node-forge';

const DAY_MS = 24 * 3600 * 1000;
const AUTHORITY_NAME = 'Stand-in certificate authority';

export function generateRsaKeys(): Promise<KeyPairKeyObjectResult> {
    return promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
}

/** Returns PEM. The certificate is the authority's own if both key pairs are the same. */
export function issueCertificate(
    subjectKeys: KeyPairKeyObjectResult,
    authorityKeys: KeyPairKeyObjectResult,
    expiresAt = new Date(Date.now() + 365 * DAY_MS),
): string {
    const publicKeyPem = subjectKeys.publicKey.export({ type: 'spki', format: 'pem' });
    const privateKeyPem = authorityKeys.privateKey.export({ type: 'pkcs8', format: 'pem' });
    const subjectName = subjectKeys === authorityKeys ? AUTHORITY_NAME : 'Stand-in Game Center';

    const certificate = pki.createCertificate();
    certificate.serialNumber = '01';
    certificate.publicKey = pki.publicKeyFromPem(publicKeyPem.toString());
    certificate.validity = { notBefore: new Date(Date.now() - DAY_MS), notAfter: expiresAt };
    certificate.setSubject([{ name: 'commonName', value: subjectName }]);
    certificate.setIssuer([{ name: 'commonName', value: AUTHORITY_NAME }]);
    certificate.sign(pki.privateKeyFromPem(privateKeyPem.toString()), md.sha256.create());
    return pki.certificateToPem(certificate);
}
