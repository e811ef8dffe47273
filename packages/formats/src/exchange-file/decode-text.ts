import { ok } from 'neverthrow';

import { rejectFile } from './exchange-file-error';
import type { ParseSteps } from './parse-steps';

/** Bounds the time for which one step blocks the JavaScript thread. */
const CHUNK_SIZE_BYTES = 32 * 1024;

/** Decodes UTF-8 `bytes`, and passes one chunk to `onChunk` at each step. */
export function* decodeTextInSteps(
  bytes: Uint8Array,
  onChunk: (text: string) => void
): ParseSteps<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });

  for (let start = 0; start < bytes.length; start += CHUNK_SIZE_BYTES) {
    const end = start + CHUNK_SIZE_BYTES;
    let text: string;
    try {
      text = decoder.decode(bytes.subarray(start, end), {
        stream: end < bytes.length,
      });
    } catch {
      return rejectFile('invalid-encoding');
    }
    onChunk(text);
    yield Math.min(end / bytes.length, 1);
  }
  return ok();
}
