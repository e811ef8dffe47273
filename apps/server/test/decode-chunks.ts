import { FRAME_READERS } from '../src/features/trackers/protocols/frame-readers';
import { StreamDecoder } from '../src/features/trackers/protocols/stream-decoder';

/** Decodes `chunks`, which are buffers or text, as one connection. */
export function decodeChunks(
  protocol,
  chunks,
  nowMs = Date.parse('2027-01-05T12:34:56Z')
) {
  const decoder = new StreamDecoder(new FRAME_READERS[protocol]());
  return chunks.flatMap((chunk) =>
    decoder.decodeChunk(Buffer.from(chunk), nowMs)
  );
}
