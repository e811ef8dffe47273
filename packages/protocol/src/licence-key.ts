import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, utf8 } from '@scure/base';

/** `N1.<payload>.<signature>` in base64url. The first two fields are signed. */
const LICENCE_KEY_PATTERN = /^(N1\.[\w-]+)\.([\w-]{85}[AQgw])$/;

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
