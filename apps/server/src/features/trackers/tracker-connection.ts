import type { Socket } from 'node:net';

import type { MessageHandler } from './message-handler';
import { type FrameReader, StreamDecoder } from './protocols/stream-decoder';

const LOGIN_TIMEOUT_MS = 60_000;

/** Three times the longest usual heartbeat interval. */
const IDLE_TIMEOUT_MS = 15 * 60_000;

/** The limit of input that yields no message, and of unsent replies. */
const MAX_UNPROCESSED_BYTES = 64 * 1024;

interface ConnectionOptions {
  readonly frameReader: FrameReader;
  readonly handleMessages: MessageHandler;
  readonly onIdentified: (deviceId: string) => void;
}

/** The TCP connection of one device, which its first message identifies. */
export class TrackerConnection {
  private readonly decoder: StreamDecoder;
  private deviceId: string | undefined;
  private undecodedByteCount = 0;
  private timeoutTimer?: NodeJS.Timeout;

  constructor(
    private readonly socket: Socket,
    private readonly options: ConnectionOptions
  ) {
    this.decoder = new StreamDecoder(options.frameReader);
    this.restartTimeout(LOGIN_TIMEOUT_MS);
    socket.on('close', () => clearTimeout(this.timeoutTimer));
  }

  /** Stores and then acknowledges the messages in `chunk`. Calls must not overlap. */
  async handleChunk(chunk: Buffer): Promise<void> {
    const { frameReader, handleMessages } = this.options;
    const decodedMessages = this.decoder.decodeChunk(chunk, Date.now());
    const deviceId = this.deviceId ?? decodedMessages[0]?.deviceId;
    const messages = decodedMessages.filter(
      (message) => message.deviceId === deviceId
    );

    if (deviceId === undefined || messages.length === 0) {
      this.undecodedByteCount += chunk.length;
      if (this.undecodedByteCount > MAX_UNPROCESSED_BYTES)
        this.socket.destroy();
    } else if (await handleMessages(deviceId, messages)) {
      this.recordActivity(deviceId);
      this.sendReply(
        Buffer.concat(messages.flatMap(({ reply }) => (reply ? [reply] : [])))
      );
    } else {
      this.sendReply(frameReader.rejectionReply);
      this.socket.destroy();
    }
  }

  private recordActivity(deviceId: string): void {
    if (this.socket.destroyed) return;

    if (this.deviceId === undefined) this.options.onIdentified(deviceId);
    this.deviceId = deviceId;
    this.undecodedByteCount = 0;
    this.restartTimeout(IDLE_TIMEOUT_MS);
  }

  private sendReply(reply: Buffer | undefined): void {
    if (reply?.length && this.socket.writable) this.socket.write(reply);
    if (this.socket.writableLength > MAX_UNPROCESSED_BYTES)
      this.socket.destroy();
  }

  private restartTimeout(timeoutMs: number): void {
    clearTimeout(this.timeoutTimer);
    this.timeoutTimer = setTimeout(() => this.socket.destroy(), timeoutMs);
  }
}
