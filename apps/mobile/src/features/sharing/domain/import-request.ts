import { base64urlnopad, utf8 } from '@scure/base';
import { fromThrowable } from 'neverthrow';
import { z } from 'zod';

const FILE_URI_PATTERN = /^(file|content):/i;

const importRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string() }),
  z.object({
    type: z.literal('file'),
    uri: z.string().regex(FILE_URI_PATTERN),
  }),
  z.object({ type: z.literal('share') }),
]);

/** What another app asks the Import screen to preview. */
export type ImportRequest = z.infer<typeof importRequestSchema>;

/** Returns the Import route for a file, a share or an import link, else `url`. */
export function resolveIncomingUrl(url: string): string {
  const request = fromThrowable(findImportRequest)(url).unwrapOr(null);
  if (request === null) return url;

  // The router percent-decodes a parameter repeatedly, which corrupts a URI.
  const parameter = base64urlnopad.encode(utf8.decode(JSON.stringify(request)));
  return `/import?request=${parameter}`;
}

/** Returns `null` for a `parameter` that `resolveIncomingUrl` cannot produce. */
export function decodeImportRequest(parameter: string): ImportRequest | null {
  const decode = fromThrowable(() =>
    importRequestSchema.parse(
      JSON.parse(utf8.encode(base64urlnopad.decode(parameter)))
    )
  );
  return decode().unwrapOr(null);
}

function findImportRequest(url: string): ImportRequest | null {
  if (FILE_URI_PATTERN.test(url)) return { type: 'file', uri: url };

  const { hostname, searchParams } = new URL(url);
  if (hostname === 'expo-sharing') return { type: 'share' };

  const text = searchParams.get('text');
  return hostname === 'import' && text !== null ? { type: 'text', text } : null;
}
