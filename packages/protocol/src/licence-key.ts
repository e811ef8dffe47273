import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, utf8 } from '@scure/base';
import { z } from 'zod';

/** `N1.<payload>.<signature>` in base64url. The first two fields are signed. */
const LICENCE_KEY_PATTERN = /^(N1\.[\w-]+)\.([\w-]{85}[AQgw])$/;
const EMBEDDED_KEY_PATTERN = /N1\.[\w-]+\.[\w-]{86}/;

/** Line breaks, quote marks, soft line breaks and invisible break points. */
const WRAPPING_PATTERN = /[\s>=\u00AD\u200B\u2060]/g;

/** Either half of an Ed25519 key pair: 32 bytes in base64url. */
export const signingKeySchema = z
  .string()
  .regex(
    /^[\w-]{42}[AEIMQUYcgkosw048]$/,
    'must be a key from generate-licence-keys'
  );

export function generateSigningKeys(): {
  privateKey: string;
  publicKey: string;
} {
  const { secretKey, publicKey } = ed25519.keygen();
  return {
    privateKey: base64urlnopad.encode(secretKey),
    publicKey: base64urlnopad.encode(publicKey),
  };
}

/** The same `email` and `privateKey` always give the same licence key. */
export function signLicenceKey(email: string, privateKey: string): string {
  const signedText = `N1.${base64urlnopad.encode(utf8.decode(email))}`;
  const signature = ed25519.sign(
    utf8.decode(signedText),
    base64urlnopad.decode(privateKey)
  );
  return `${signedText}.${base64urlnopad.encode(signature)}`;
}

/** Verifies `key` offline against the base64url Ed25519 `publicKey`. */
export function verifyLicenceKey(key: string, publicKey: string): boolean {
  const [, signedText, signature] = LICENCE_KEY_PATTERN.exec(key) ?? [];
  if (signedText === undefined || signature === undefined) return false;

  return ed25519.verify(
    base64urlnopad.decode(signature),
    utf8.decode(signedText),
    base64urlnopad.decode(publicKey)
  );
}

/** Finds an unverified key in `text`: a key, a link or a whole wrapped mail. */
export function findLicenceKey(text: string): string | null {
  const unwrappedText = text
    .replace(WRAPPING_PATTERN, '')
    // Smart punctuation replaces two hyphens with a dash.
    .replace(/[–—]/g, '--');
  return EMBEDDED_KEY_PATTERN.exec(unwrappedText)?.[0] ?? null;
}

export function formatLicenceLink(key: string): string {
  return `northing://licence?key=${key}`;
}
