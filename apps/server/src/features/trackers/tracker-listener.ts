import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';

import type { TcpTrackerProtocol } from '@northing/protocol';

import { describeError } from '../../core/errors/describe-error';
import type { Logger } from '../../core/logger';
import type { MessageHandler } from './message-handler';
import { FRAME_READERS } from './protocols/frame-readers';
import { TrackerConnection } from './tracker-connection';

interface ListenerOptions {
  readonly handleMessages: MessageHandler;
  readonly logger: Logger;
  /** Beyond this many connections, a new one is closed. */
  readonly maxConnectionCount: number;
  /** Beyond this many connections without a login, the oldest one is closed. */
  readonly maxUnidentifiedCount: number;
}

/** Accepts the TCP connections of one protocol, at most one per device. */
export class TrackerListener {
  private readonly unidentifiedSockets = new Set<Socket>();
  private readonly socketsByDeviceId = new Map<string, Socket>();
  // A device that has finished sending still gets its acknowledgements.
  private readonly server = createServer(
    { allowHalfOpen: true, noDelay: true },
    (socket) => this.acceptSocket(socket)
  );

  constructor(
    readonly protocol: TcpTrackerProtocol,
    private readonly options: ListenerOptions
  ) {
    this.server.maxConnections = options.maxConnectionCount;
    this.server.on('error', (error) => this.logFailure(error));
  }

  get port(): number {
    const address = this.server.address();
    if (address === null || typeof address === 'string') {
      throw new Error(`the ${this.protocol} listener has no TCP port`);
    }
    return address.port;
  }

  async listen(address: { host: string; port: number }): Promise<void> {
    await once(this.server.listen(address), 'listening');
  }

  async close(): Promise<void> {
    this.server.close();
    for (const socket of this.unidentifiedSockets) socket.destroy();
    for (const socket of this.socketsByDeviceId.values()) socket.destroy();
    await once(this.server, 'close');
  }

  private acceptSocket(socket: Socket): void {
    const [oldestSocket] = this.unidentifiedSockets;
    if (
      oldestSocket &&
      this.unidentifiedSockets.size >= this.options.maxUnidentifiedCount
    ) {
      this.unidentifiedSockets.delete(oldestSocket);
      oldestSocket.destroy();
    }
    this.unidentifiedSockets.add(socket);
    socket.on('close', () => this.unidentifiedSockets.delete(socket));
    socket.on('error', () => socket.destroy());
    void this.readSocket(socket);
  }

  private async readSocket(socket: Socket): Promise<void> {
    const connection = new TrackerConnection(socket, {
      frameReader: new FRAME_READERS[this.protocol](),
      handleMessages: this.options.handleMessages,
      onIdentified: (deviceId) => this.identifySocket(socket, deviceId),
    });
    try {
      // Leaving the loop destroys the socket, and the device then reconnects.
      for await (const chunk of socket) await connection.handleChunk(chunk);
    } catch (error) {
      if (!isConnectionLoss(error, socket)) this.logFailure(error);
    }
  }

  /** The previous connection of a device can look open after it lost coverage. */
  private identifySocket(socket: Socket, deviceId: string): void {
    this.unidentifiedSockets.delete(socket);
    this.socketsByDeviceId.get(deviceId)?.destroy();
    this.socketsByDeviceId.set(deviceId, socket);
    socket.on('close', () => {
      if (this.socketsByDeviceId.get(deviceId) === socket) {
        this.socketsByDeviceId.delete(deviceId);
      }
    });
  }

  private logFailure(error: unknown): void {
    this.options.logger.error(
      { protocol: this.protocol, error: describeError(error) },
      'tracker connection failed'
    );
  }
}

/** Resets and timeouts are routine on mobile networks. */
function isConnectionLoss(error: unknown, socket: Socket): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : null;
  return error === socket.errored || code === 'ERR_STREAM_PREMATURE_CLOSE';
}
