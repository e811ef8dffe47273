import type { FileHandle } from 'node:fs/promises';

import yauzl from 'yauzl';

const BLOCK_SIZE_BYTES = 128 * 1024;

/** A listing alternates between the central directory and the local headers. */
const CACHED_BLOCK_COUNT = 2;

interface Block {
  readonly position: number;
  readonly bytes: Buffer;
}

/** Serves yauzl's three small reads per entry from a few large ones. */
export class ReadAheadReader extends yauzl.RandomAccessReader {
  /** The most recently used block is first. */
  private blocks: Block[] = [];

  constructor(private readonly file: FileHandle) {
    super();
  }

  override read(
    buffer: Buffer,
    offset: number,
    length: number,
    position: number,
    callback: (error: Error | null, bytesRead?: number) => void
  ): void {
    this.readRange(position, length).then(
      (bytes) => callback(null, bytes.copy(buffer, offset)),
      callback
    );
  }

  private async readRange(position: number, length: number): Promise<Buffer> {
    const block =
      this.blocks.find(
        (candidate) =>
          position >= candidate.position &&
          position + length <= candidate.position + candidate.bytes.length
      ) ?? (await this.readBlock(position, Math.max(length, BLOCK_SIZE_BYTES)));
    this.blocks = [
      block,
      ...this.blocks.filter((other) => other !== block),
    ].slice(0, CACHED_BLOCK_COUNT);

    const start = position - block.position;
    return block.bytes.subarray(start, start + length);
  }

  private async readBlock(position: number, length: number): Promise<Block> {
    const { buffer, bytesRead } = await this.file.read({
      buffer: Buffer.allocUnsafe(length),
      position,
    });
    return { position, bytes: buffer.subarray(0, bytesRead) };
  }
}
