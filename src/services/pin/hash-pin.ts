import type { Crypto } from '../../platform/device';

const saltByteCount = 16;

/** Returns random bytes in hexadecimal. */
export function createPinSalt(crypto: Crypto): string {
  const bytes = crypto.getRandomBytes(saltByteCount);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function hashPin(crypto: Crypto, pin: string, salt: string): Promise<string> {
  return crypto.computeSha256(`${salt}:${pin}`);
}
