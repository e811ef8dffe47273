import type { TrackerMessage } from './tracker-message';

export interface Frame {
  /** The number of bytes to consume; at least 1. */
  readonly byteCount: number;
  /** Absent if the bytes are skipped. */
  readonly message?: TrackerMessage;
}

/** Resumes the search for a frame start at the next byte. */
export const SKIPPED_BYTE: Frame = { byteCount: 1 };

/** The framing and the state of one connection in one protocol. */
export interface FrameReader {
  /** What to send to an unregistered device before disconnecting it. */
  readonly rejectionReply?: Buffer;
  /**
   * Reads the frame at the start of `bytes`, which is not empty. Returns `null`
   * if the frame is incomplete, but never beyond the protocol's frame limit.
   */
  readFrame: (bytes: Buffer, nowMs: number) => Frame | null;
}

/** Turns the chunks of one TCP connection into messages. */
export class StreamDecoder {
  private pendingBytes = Buffer.alloc(0);

  constructor(private readonly frameReader: FrameReader) {}

  get pendingByteCount(): number {
    return this.pendingBytes.length;
  }

  decodeChunk(chunk: Buffer, nowMs: number): TrackerMessage[] {
    const messages: TrackerMessage[] = [];
    this.pendingBytes = Buffer.concat([this.pendingBytes, chunk]);

    while (this.pendingByteCount > 0) {
      const frame = this.frameReader.readFrame(this.pendingBytes, nowMs);
      if (frame === null) break;

      if (frame.message) messages.push(frame.message);
      this.pendingBytes = this.pendingBytes.subarray(frame.byteCount);
    }
    return messages;
  }
}
