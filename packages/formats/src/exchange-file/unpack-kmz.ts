import { type UnzipFileInfo, unzipSync } from 'fflate';
import { fromThrowable, ok, type Result } from 'neverthrow';

import {
  type ExchangeFileError,
  MAX_EXCHANGE_FILE_SIZE_BYTES,
  rejectFile,
} from './exchange-file-error';

/** Returns the KML documents of a KMZ archive. Unpacks nothing past the limit. */
export function unpackKmz(
  bytes: Uint8Array
): Result<Uint8Array[], ExchangeFileError> {
  let unpackedSizeBytes = 0;

  function shouldUnpack({ name, originalSize }: UnzipFileInfo): boolean {
    if (!/\.kml$/i.test(name) || name.startsWith('__MACOSX/')) return false;
    unpackedSizeBytes += originalSize;
    return unpackedSizeBytes <= MAX_EXCHANGE_FILE_SIZE_BYTES;
  }

  const entries = fromThrowable(unzipSync)(bytes, { filter: shouldUnpack });
  if (entries.isErr()) return rejectFile('invalid-archive');
  if (unpackedSizeBytes > MAX_EXCHANGE_FILE_SIZE_BYTES) {
    return rejectFile('too-large');
  }

  const documents = Object.values(entries.value);
  return documents.length > 0 ? ok(documents) : rejectFile('no-kml-entry');
}
