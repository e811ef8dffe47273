import {
  type Account,
  type ClientEvent,
  type ServerEvent,
  SOCKET_CLOSE_CODES,
} from '@northing/protocol';

import {
  type ApiResult,
  REQUEST_TIMEOUT_MS,
  type ServerEndpoint,
} from './http-request';
import { type OpenSocket, parseServerEvent, type Socket } from './socket';

const STALE_TIMEOUT_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type DisconnectReason =
  'unreachable' | 'signed-out' | 'subscription-expired' | 'no-group';

export type ConnectionState =
  | { readonly status: 'connecting' | 'live' | 'stale' }
  | { readonly status: 'disconnected'; readonly reason: DisconnectReason };

const REASONS_BY_CLOSE_CODE: Partial<Record<number, DisconnectReason>> = {
  [SOCKET_CLOSE_CODES.signedOut]: 'signed-out',
  [SOCKET_CLOSE_CODES.subscriptionExpired]: 'subscription-expired',
  [SOCKET_CLOSE_CODES.removedFromGroup]: 'no-group',
};

interface LiveConnectionOptions extends ServerEndpoint {
  readonly openSocket: OpenSocket;
  /** Calls `GET /me`, because a refused upgrade does not expose its status. */
  readonly getAccount: () => ApiResult<Account>;
  readonly onEvent: (event: ServerEvent) => void;
  readonly onStateChange: (state: ConnectionState) => void;
}

/**
 * Keeps a socket to the server open from `connect()` until `close()`.
 *
 * States:
 * - `connecting`: no socket has delivered a message yet
 * - `live`: a message arrived within the last 60 s
 * - `stale`: the socket is silent, and a second socket competes with it
 * - `disconnected`: an attempt failed; retries continue with backoff unless
 *   the reason is `signed-out` or `no-group`
 */
export class LiveConnection {
  private state: ConnectionState = { status: 'connecting' };
  /** The socket that delivered the latest message. */
  private activeSocket: Socket | null = null;
  /** A socket that has not delivered a message yet. */
  private pendingSocket: Socket | null = null;
  /** Identifies the current attempt, so that a late diagnosis is discarded. */
  private attemptId = 0;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private staleTimer?: ReturnType<typeof setTimeout>;
  /** Runs the next retry, or the timeout of `pendingSocket`. */
  private attemptTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: LiveConnectionOptions) {}

  /** Starts an attempt at once, replacing a running or scheduled one. */
  connect(): void {
    if (this.state.status === 'live') return;
    if (this.state.status !== 'stale') this.setState({ status: 'connecting' });
    this.startAttempt();
  }

  close(): void {
    this.cancelAttempt();
    this.closeActiveSocket();
  }

  /** Returns `false` if no socket is open. `true` is no acknowledgement. */
  send(event: ClientEvent): boolean {
    this.activeSocket?.send(JSON.stringify(event));
    return this.activeSocket !== null;
  }

  private startAttempt(): void {
    this.cancelAttempt();
    const socket = this.options.openSocket({
      url: `${this.options.baseUrl.replace(/^http/, 'ws')}/ws`,
      token: this.options.token,
      onMessage: (text) => this.handleMessage(socket, text),
      onClose: (closeCode) => this.handleClose(socket, closeCode),
    });
    this.pendingSocket = socket;
    this.attemptTimer = setTimeout(
      () => void this.diagnoseFailedAttempt(),
      REQUEST_TIMEOUT_MS
    );
  }

  private handleMessage(socket: Socket, text: string): void {
    if (socket === this.pendingSocket) {
      this.closeActiveSocket();
      this.activeSocket = socket;
      this.pendingSocket = null;
    }
    this.cancelAttempt();
    clearTimeout(this.staleTimer);
    this.staleTimer = setTimeout(() => {
      this.startAttempt();
      this.setState({ status: 'stale' });
    }, STALE_TIMEOUT_MS);
    if (this.state.status !== 'live') this.setState({ status: 'live' });

    const event = parseServerEvent(text);
    // A socket that closes during the catch-up does not reset the backoff.
    if (event?.type === 'synced') this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (event !== null) this.options.onEvent(event);
  }

  private handleClose(socket: Socket, closeCode: number): void {
    const reason = REASONS_BY_CLOSE_CODE[closeCode];
    if (reason !== undefined) {
      this.disconnect(reason);
    } else if (socket === this.pendingSocket) {
      void this.diagnoseFailedAttempt();
    } else {
      this.closeActiveSocket();
      if (this.state.status !== 'live') return;
      this.scheduleRetry();
      this.setState({ status: 'connecting' });
    }
  }

  private async diagnoseFailedAttempt(): Promise<void> {
    this.cancelAttempt();
    const { attemptId } = this;
    const reason = findDisconnectReason(await this.options.getAccount());
    if (attemptId !== this.attemptId) return;

    if (reason === null && this.state.status === 'stale') this.scheduleRetry();
    else this.disconnect(reason ?? 'unreachable');
  }

  private disconnect(reason: DisconnectReason): void {
    this.close();
    if (reason === 'unreachable' || reason === 'subscription-expired') {
      this.scheduleRetry();
    }
    this.setState({ status: 'disconnected', reason });
  }

  private scheduleRetry(): void {
    this.attemptTimer = setTimeout(
      () => this.startAttempt(),
      this.retryDelayMs
    );
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelAttempt(): void {
    this.attemptId++;
    clearTimeout(this.attemptTimer);
    this.pendingSocket?.close();
    this.pendingSocket = null;
  }

  private closeActiveSocket(): void {
    clearTimeout(this.staleTimer);
    this.activeSocket?.close();
    this.activeSocket = null;
  }

  private setState(state: ConnectionState): void {
    this.state = state;
    this.options.onStateChange(state);
  }
}

/** Returns `null` if `result` shows no reason for a refused socket. */
function findDisconnectReason(
  result: Awaited<ApiResult<Account>>
): DisconnectReason | null {
  if (result.isErr()) {
    return result.error.code === 'unauthorized' ? 'signed-out' : 'unreachable';
  }
  if (result.value.group === null) return 'no-group';
  return result.value.subscriptionActive ? null : 'subscription-expired';
}
