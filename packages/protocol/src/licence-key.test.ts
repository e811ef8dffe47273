import { describe, expect, it } from 'vitest';

import {
  findLicenceKey,
  formatLicenceLink,
  generateSigningKeys,
  signLicenceKey,
  verifyLicenceKey,
} from './licence-key';

const { privateKey, publicKey } = generateSigningKeys();
const key = signLicenceKey('robin@example.org', privateKey);

describe('verifyLicenceKey', () => {
  it('accepts a key that the matching private key signed', () => {
    expect(verifyLicenceKey(key, publicKey)).toBe(true);
  });

  it('refuses a key from another key pair', () => {
    expect(verifyLicenceKey(key, generateSigningKeys().publicKey)).toBe(false);
  });

  it('refuses a key with any one character changed', () => {
    const changedKeys = [...key].map(
      (character, index) =>
        key.slice(0, index) +
        (character === 'A' ? 'B' : 'A') +
        key.slice(index + 1)
    );

    expect(
      changedKeys.filter((text) => verifyLicenceKey(text, publicKey))
    ).toEqual([]);
  });
});

describe('findLicenceKey', () => {
  const wrapKey = (separator) => key.match(/.{1,40}/g).join(separator);

  it.each([
    ['surrounding spaces', `\uFEFF ${key}\u00A0\n`],
    ['CRLF line breaks', wrapKey('\r\n')],
    ['a quoted reply', `> > ${wrapKey('\n> > ')}`],
    ['quoted-printable breaks', wrapKey('=\r\n')],
    ['zero-width spaces', wrapKey('\u200B')],
    ['soft hyphens', wrapKey('\u00AD')],
    ['a link in angle brackets', `<${formatLicenceLink(key)}>`],
    ['a percent-encoded link', encodeURIComponent(formatLicenceLink(key))],
    ['a whole message', `Your key\n\n${wrapKey('\n')}\n\nKeep this message.`],
  ])('reads a key with %s', (_name, text) => {
    expect(findLicenceKey(text)).toBe(key);
  });

  it('restores two hyphens that became a dash', () => {
    const signature = 'A'.repeat(86);

    expect(findLicenceKey(`N1.a—b.${signature}`)).toBe(`N1.a--b.${signature}`);
  });

  it('finds nothing in a truncated key', () => {
    expect(findLicenceKey(key.slice(0, -1))).toBeNull();
  });
});
