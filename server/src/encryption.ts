import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';
import { attempt } from 'es-toolkit';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashText(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}

export function signText(text: string, key: Buffer): string {
  return createHmac('sha256', key).update(text).digest('base64url');
}

/** Compares in constant time. Hashing gives both inputs the same length. */
export function areSecretsEqual(actual: string, expected: string): boolean {
  return timingSafeEqual(Buffer.from(hashText(actual)), Buffer.from(hashText(expected)));
}

/** Returns the IV, authentication tag and ciphertext as one base64 string. */
export function encryptText(text: string, key: Buffer): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);

  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64');
}

export function decryptText(encryptedText: string, key: Buffer): string {
  const bytes = Buffer.from(encryptedText, 'base64');
  const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, IV_LENGTH));
  decipher.setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  const ciphertext = bytes.subarray(IV_LENGTH + TAG_LENGTH);

  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}

export function canDecryptText(encryptedText: string, key: Buffer): boolean {
  const [error] = attempt(() => decryptText(encryptedText, key));
  return error === null;
}
