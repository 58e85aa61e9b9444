import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

/** Everything that depends on `ENCRYPTION_KEY`. */
export interface Vault {
  encrypt(secret: string): string;
  decrypt(stored: string): string;
  /** A keyed hash: the same for the same text, and impossible to make or guess from without the key. */
  sign(text: string): string;
  verify(text: string, signature: string): boolean;
}

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function openVault(base64Key: string): Vault {
  const keyFor = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', Buffer.from(base64Key, 'base64'), '', purpose, 32));
  const cipherKey = keyFor('encrypt');
  const signingKey = keyFor('sign');
  const sign = (text: string): string => createHmac('sha256', signingKey).update(text).digest('base64url');

  return {
    encrypt(secret) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(CIPHER, cipherKey, nonce);
      return Buffer.concat([nonce, cipher.update(secret), cipher.final(), cipher.getAuthTag()]).toString(
        'base64url',
      );
    },
    decrypt(stored) {
      const bytes = Buffer.from(stored, 'base64url');
      const decipher = createDecipheriv(CIPHER, cipherKey, bytes.subarray(0, NONCE_BYTES));
      decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([
        decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
        decipher.final(),
      ]).toString();
    },
    sign,
    verify(text, signature) {
      const [expected, given] = [Buffer.from(sign(text)), Buffer.from(signature)];
      return expected.length === given.length && timingSafeEqual(expected, given);
    },
  };
}

export function randomToken(bytes = 32): string {
  return randomBytes(bytes).toString('base64url');
}

/** How a random token is stored. It is too long to guess, so the hash needs no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
