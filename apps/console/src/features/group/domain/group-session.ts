import {
  type ApiResult,
  type ConnectionState,
  LiveConnection,
  type OpenSocket,
} from '@northing/client';
import type {
  Account,
  MapObject,
  PositionReport,
  ServerEvent,
} from '@northing/protocol';
import { createStore } from 'zustand/vanilla';

import { BatchedMap } from './batched-map';
import type { EditStorage } from './edit-storage';
import { GroupObjects } from './group-objects';
import { createServerClock } from './server-clock';
import {
  appendReport,
  convertToTimedReport,
  type TimedReport,
} from './timed-report';

const CLOCK_INTERVAL_MS = 1000;
const FLUSH_DELAY_MS = 100;

/** Drawing a catch-up of thousands of events in small steps would prolong it. */
const CATCH_UP_FLUSH_DELAY_MS = 3000;

export interface SessionStatus {
  readonly connection: ConnectionState;
  /** Whether the first catch-up has ended. */
  readonly isSynced: boolean;
  /** The server's time, which advances once a second. */
  readonly nowMs: number;
}

interface GroupSessionOptions {
  readonly baseUrl: string;
  readonly groupId: string;
  readonly editStorage: EditStorage;
  readonly openSocket: OpenSocket;
  readonly getAccount: () => ApiResult<Account>;
  /** The responses of `GET /me` and `GET /group` may have changed. */
  readonly onGroupChange: () => void;
  readonly onEditsRefused: (objects: readonly MapObject[]) => void;
}

/** Applies the events of one group's socket to its stores. */
export class GroupSession {
  readonly clock = createServerClock();
  readonly statusStore = createStore<SessionStatus>(() => ({
    connection: { status: 'connecting' },
    isSynced: false,
    nowMs: this.clock.getNowMs(),
  }));
  /** The latest reports of each entity, oldest first. */
  readonly reports = new BatchedMap<readonly TimedReport[]>(
    () => this.flushDelayMs
  );
  readonly objects: GroupObjects;

  private connection: LiveConnection | null = null;
  private clockTimer?: ReturnType<typeof setInterval>;
  private cursor: string | null = null;
  private flushDelayMs = FLUSH_DELAY_MS;
  private isGroupOutdated = false;

  constructor(private readonly options: GroupSessionOptions) {
    this.objects = new GroupObjects({
      editStorage: options.editStorage,
      sendObject: (object) =>
        this.connection?.send({ type: 'publish', object }) ?? false,
      getServerNowMs: this.clock.getNowMs,
      getFlushDelayMs: () => this.flushDelayMs,
      onEditsRefused: options.onEditsRefused,
    });
  }

  startSession(): void {
    const { baseUrl, groupId, openSocket, getAccount } = this.options;
    this.connection = new LiveConnection({
      baseUrl,
      groupId,
      openSocket,
      getAccount,
      token: null,
      getCursor: () => this.cursor,
      onOpen: () => this.handleOpen(),
      onEvent: (event) => this.handleEvent(event),
      onStateChange: (state) => this.handleStateChange(state),
    });
    this.connection.connect();
    this.clockTimer = setInterval(() => this.handleTick(), CLOCK_INTERVAL_MS);
    void this.objects.restoreEdits();
  }

  stopSession(): void {
    clearInterval(this.clockTimer);
    this.connection?.close();
  }

  retryConnection(): void {
    this.connection?.connect();
  }

  private handleOpen(): void {
    this.flushDelayMs = CATCH_UP_FLUSH_DELAY_MS;
    this.clock.synchronizer.handleOpen();
    this.objects.handleSocketOpen();
    // Another tab may have been closed during the outage.
    void this.objects.restoreEdits();
  }

  private handleStateChange(state: ConnectionState): void {
    this.statusStore.setState({ connection: state });
    if (state.status === 'disconnected' && state.reason !== 'unreachable')
      this.options.onGroupChange();
  }

  private handleEvent(event: ServerEvent): void {
    if ('cursor' in event) this.cursor = event.cursor;
    switch (event.type) {
      case 'position':
        return this.handlePosition(event);
      case 'object':
        return this.objects.handleObjectEvent(event);
      case 'publish-result':
        return this.objects.handlePublishResult(event);
      case 'cursor-reset':
        return this.objects.handleCursorReset();
      case 'heartbeat':
        void this.clock.synchronizer.handleHeartbeat(event.serverTime);
        return;
      case 'member-removed':
        this.isGroupOutdated = true;
        return this.reports.set(event.entityId, undefined);
      case 'group-changed':
        this.isGroupOutdated = true;
        return;
      case 'synced':
        return this.handleSynced();
    }
  }

  private handlePosition(report: PositionReport): void {
    const recent = this.reports.get(report.entityId) ?? [];
    this.reports.set(
      report.entityId,
      appendReport(recent, convertToTimedReport(report))
    );
  }

  private handleSynced(): void {
    this.isGroupOutdated = true;
    this.flushDelayMs = FLUSH_DELAY_MS;
    this.reports.flush();
    this.objects.flushChanges();
    this.statusStore.setState({ isSynced: true, nowMs: this.clock.getNowMs() });
  }

  private handleTick(): void {
    this.statusStore.setState({ nowMs: this.clock.getNowMs() });
    // Hundreds of people join at a briefing, so reloads wait for the tick.
    if (this.isGroupOutdated) this.options.onGroupChange();
    this.isGroupOutdated = false;
  }
}
