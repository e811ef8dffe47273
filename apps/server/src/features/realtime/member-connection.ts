import type { Socket } from 'node:net';

import { type ServerEvent, SOCKET_CLOSE_CODES } from '@northing/protocol';
import { WebSocket } from 'ws';

import {
  type Caller,
  hasActiveSubscription,
  requireGroup,
} from '../auth/caller';
import { encodeFrames } from './encode-frames';

/** A client this far behind is disconnected, and catches up on reconnect. */
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

const TRY_AGAIN_LATER_CLOSE_CODE = 1013;

interface Sockets {
  readonly webSocket: WebSocket;
  /** The TCP socket beneath `webSocket`. */
  readonly tcpSocket: Socket;
}

/** One open socket of a group member. */
export class MemberConnection {
  readonly groupId: string;
  private latestTask: Promise<unknown> = Promise.resolve();
  /** The broadcasts that wait for the running task; `null` if none runs. */
  private deferredFrames: Buffer[] | null = null;

  constructor(
    private readonly sockets: Sockets,
    public caller: Caller
  ) {
    this.groupId = requireGroup(caller).id;
  }

  get isOpen(): boolean {
    return this.sockets.webSocket.readyState === WebSocket.OPEN;
  }

  sendEvents(events: readonly ServerEvent[]): void {
    this.writeFrames(encodeFrames(events));
  }

  /**
   * Writes the result of {@link encodeFrames}. Without compression `ws` writes
   * its control frames synchronously, so the two never interleave.
   */
  writeFrames(frames: Buffer): void {
    if (!this.isOpen) return;

    const { tcpSocket } = this.sockets;
    if (tcpSocket.writableLength > MAX_BUFFERED_BYTES) this.terminate();
    else tcpSocket.write(frames);
  }

  /** Writes `frames` at once, or after the running exclusive task. */
  writeBroadcast(frames: Buffer): void {
    if (this.deferredFrames === null) this.writeFrames(frames);
    else this.deferredFrames.push(frames);
  }

  /**
   * Runs `task` after all earlier ones and defers broadcasts meanwhile, so that
   * what it reads from the database is sent before any later change.
   */
  runExclusive<T>(task: () => Promise<T>): Promise<T> {
    const runTask = async (): Promise<T> => {
      const deferredFrames: Buffer[] = [];
      this.deferredFrames = deferredFrames;
      try {
        return await task();
      } finally {
        this.deferredFrames = null;
        for (const frames of deferredFrames) this.writeFrames(frames);
      }
    };
    const result = this.latestTask.then(runTask, runTask);
    this.latestTask = result;
    return result;
  }

  /** Runs `task` exclusively, and reads no frame of the client meanwhile. */
  async runSuspended(task: () => Promise<void>): Promise<void> {
    this.sockets.webSocket.pause();
    try {
      await this.runExclusive(task);
    } finally {
      this.sockets.webSocket.resume();
    }
  }

  /** Resolves when the kernel has all written frames, or the socket fails. */
  async waitUntilFlushed(): Promise<void> {
    if (!this.isOpen) return;
    await new Promise((resolve) => this.sockets.tcpSocket.write('', resolve));
  }

  /** Adopts the current `caller`, or closes the socket if access has ended. */
  updateCaller(caller: Caller | null): void {
    const { webSocket } = this.sockets;
    if (caller === null) {
      webSocket.close(SOCKET_CLOSE_CODES.signedOut, 'signed out');
    } else if (caller.group?.id !== this.groupId) {
      this.sendEvents([{ type: 'member-removed', entityId: caller.userId }]);
      webSocket.close(SOCKET_CLOSE_CODES.removedFromGroup, 'removed');
    } else if (!hasActiveSubscription(caller)) {
      webSocket.close(
        SOCKET_CLOSE_CODES.subscriptionExpired,
        'subscription expired'
      );
    } else {
      this.caller = caller;
    }
  }

  /** Closes the socket so that the client reconnects and catches up. */
  requestReconnect(): void {
    this.sockets.webSocket.close(TRY_AGAIN_LATER_CLOSE_CODE);
  }

  /** Destroys the socket with its buffers, without a closing handshake. */
  terminate(): void {
    this.sockets.webSocket.terminate();
  }
}
