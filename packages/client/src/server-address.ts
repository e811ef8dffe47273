import { err, fromThrowable, ok, type Result } from 'neverthrow';

const PRIVATE_HOST_PATTERNS = [
  /^localhost$/,
  /\.local$/,
  /^(127|10)(\.\d+){3}$/,
  /^(192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
  /^\[(::1|f[cd][\da-f]{2}:.*)\]$/,
];

export interface ServerAddressError {
  readonly code: 'invalid-address' | 'insecure-address';
}

/**
 * Converts typed `text` to a base URL without a trailing slash. The default
 * scheme is `https`; `http` is accepted only for a private host.
 */
export function parseServerAddress(
  text: string
): Result<string, ServerAddressError> {
  const address = text.trim();
  const url = fromThrowable(
    () => new URL(address.includes('://') ? address : `https://${address}`)
  )().unwrapOr(null);

  if (
    url === null ||
    !/^https?:$/.test(url.protocol) ||
    /[\s@]/.test(address)
  ) {
    return err({ code: 'invalid-address' });
  }
  const hostname = url.hostname.toLowerCase();
  const isPrivateHost = PRIVATE_HOST_PATTERNS.some((pattern) =>
    pattern.test(hostname)
  );
  if (url.protocol === 'http:' && !isPrivateHost) {
    return err({ code: 'insecure-address' });
  }
  return ok(url.origin.toLowerCase() + url.pathname.replace(/\/+$/, ''));
}
