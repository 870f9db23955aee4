import { CompactEncrypt, compactDecrypt } from 'jose';
import { createHmac, hkdfSync, randomBytes } from 'node:crypto';

export function generateToken(): string {
    return randomBytes(32).toString('base64url');
}

export function createSecrets(appSecret: string) {
    const deriveKey = (purpose: string) =>
        Buffer.from(hkdfSync('sha256', appSecret, '', purpose, 32));
    const hashKey = deriveKey('hash');
    const encryptionKey = deriveKey('encryption');

    return {
        /** Keyed, because a plain hash of a six-digit code is reversed by trying every code. */
        hashText(text: string): string {
            return createHmac('sha256', hashKey).update(text).digest('base64url');
        },
        encryptText(text: string): Promise<string> {
            return new CompactEncrypt(Buffer.from(text))
                .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
                .encrypt(encryptionKey);
        },
        async decryptText(ciphertext: string): Promise<string> {
            const { plaintext } = await compactDecrypt(ciphertext, encryptionKey);
            return Buffer.from(plaintext).toString();
        },
    };
}
export type Secrets = ReturnType<typeof createSecrets>;
