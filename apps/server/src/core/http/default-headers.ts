/**
 * The headers of every response that does not set its own. Helmet runs for the
 * console's files only, because its plugin keeps each request in memory until
 * a major garbage collection.
 */
export const DEFAULT_HEADERS = {
  // iOS writes a cacheable response, with the request's token, to disk.
  'Cache-Control': 'no-store',
  'Content-Security-Policy': "default-src 'none'; frame-ancestors 'none'",
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'Strict-Transport-Security': 'max-age=31536000; includeSubDomains',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
};
