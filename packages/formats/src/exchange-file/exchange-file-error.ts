import { err, type Result } from 'neverthrow';

/** Applies to a file, and to the documents of a KMZ archive once unpacked. */
export const MAX_EXCHANGE_FILE_SIZE_BYTES = 25 * 1024 * 1024;

// The messages quote no input, because they can reach a crash report.
const MESSAGES = {
  empty: 'file is empty',
  'too-large': 'file size must be at most 25 MB',
  'unknown-format': 'file format must be GPX, KML, KMZ or GeoJSON',
  'invalid-encoding': 'file encoding must be UTF-8',
  'invalid-xml': 'file is not well-formed XML',
  'invalid-json': 'file is not valid JSON',
  'invalid-archive': 'file is not a readable zip archive',
  'no-kml-entry': 'archive contains no .kml entry',
  'unsupported-projection': 'coordinate reference system must be WGS 84',
} as const;

export interface ExchangeFileError {
  readonly code: keyof typeof MESSAGES;
  readonly message: string;
  /** The 1-based line of an `invalid-xml` error. */
  readonly lineNumber?: number;
}

export function rejectFile(
  code: ExchangeFileError['code'],
  lineNumber?: number
): Result<never, ExchangeFileError> {
  return err({ code, message: MESSAGES[code], lineNumber });
}
