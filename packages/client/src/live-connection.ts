import type { Account, ClientEvent, ServerEvent } from '@northing/protocol';

import { Deadline } from './deadline';
import {
  type DisconnectReason,
  findDisconnectReason,
  REASONS_BY_CLOSE_CODE,
} from './disconnect-reason';
import {
  type ApiResult,
  REQUEST_TIMEOUT_MS,
  type ServerEndpoint,
} from './http-request';
import { type OpenSocket, parseServerEvent, type Socket } from './socket';

const STALE_TIMEOUT_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

export type ConnectionState =
  | { readonly status: 'connecting' | 'live' | 'stale' }
  | { readonly status: 'disconnected'; readonly reason: DisconnectReason };

interface LiveConnectionOptions extends ServerEndpoint {
  /**
   * The group whose data the client holds. If the user has moved to another
   * group on another device, no socket opens and the reason is `no-group`.
   */
  readonly groupId?: string;
  readonly openSocket: OpenSocket;
  /** Calls `GET /me`, because a refused upgrade does not expose its status. */
  readonly getAccount: () => ApiResult<Account>;
  /** Returns the cursor of the stored objects. Without one, all are sent. */
  readonly getCursor?: () => string | null;
  /**
   * Precedes the first event of each socket. Whatever was sent on an earlier
   * socket will not be answered.
   */
  readonly onOpen?: () => void;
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
  private readonly staleDeadline = new Deadline();
  /** Runs the next retry, or the timeout of an attempt or its diagnosis. */
  private readonly attemptDeadline = new Deadline();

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

  /** Runs overdue timeouts and retries, for a caller whose timers are paused. */
  runDueDeadlines(): void {
    this.staleDeadline.runIfDue();
    this.attemptDeadline.runIfDue();
  }

  private startAttempt(): void {
    this.cancelAttempt();
    const socket = this.options.openSocket({
      url: this.buildSocketUrl(),
      token: this.options.token,
      onMessage: (text) => this.handleMessage(socket, text),
      onClose: (closeCode) => this.handleClose(socket, closeCode),
    });
    this.pendingSocket = socket;
    this.attemptDeadline.schedule(
      REQUEST_TIMEOUT_MS,
      () => void this.diagnoseFailedAttempt()
    );
  }

  private buildSocketUrl(): string {
    const { baseUrl, groupId, getCursor } = this.options;
    const cursor = getCursor?.();
    const query = new URLSearchParams({
      ...(groupId && { groupId }),
      ...(cursor && { cursor }),
    }).toString();
    return `${baseUrl.replace(/^http/, 'ws')}/ws${query && `?${query}`}`;
  }

  private handleMessage(socket: Socket, text: string): void {
    if (socket === this.pendingSocket) {
      this.closeActiveSocket();
      this.activeSocket = socket;
      this.pendingSocket = null;
      this.options.onOpen?.();
    }
    this.cancelAttempt();
    this.staleDeadline.schedule(STALE_TIMEOUT_MS, () => {
      this.startAttempt();
      this.setState({ status: 'stale' });
    });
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
    // The request's own timeout is a timer, which may be paused.
    this.attemptDeadline.schedule(REQUEST_TIMEOUT_MS, () =>
      this.disconnect('unreachable')
    );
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
    this.attemptDeadline.schedule(this.retryDelayMs, () => this.startAttempt());
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private cancelAttempt(): void {
    this.attemptId++;
    this.attemptDeadline.cancel();
    this.pendingSocket?.close();
    this.pendingSocket = null;
  }

  private closeActiveSocket(): void {
    this.staleDeadline.cancel();
    this.activeSocket?.close();
    this.activeSocket = null;
  }

  private setState(state: ConnectionState): void {
    this.state = state;
    this.options.onStateChange(state);
  }
}
