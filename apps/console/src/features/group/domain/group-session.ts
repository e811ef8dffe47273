import {
  type ApiResult,
  ClockSynchronizer,
  type ConnectionState,
  LiveConnection,
  type OpenSocket,
} from '@northing/client';
import type { Account, MapObject, ServerEvent } from '@northing/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { BatchedMap } from './batched-map';
import { GroupObjects } from './group-objects';
import { convertToTimedReport, type TimedReport } from './timed-report';

/** Bridges the minute between two loads of the stored history. */
const RECENT_REPORT_COUNT = 30;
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

export interface GroupSession {
  readonly statusStore: StoreApi<SessionStatus>;
  /** The latest reports of each entity, oldest first. */
  readonly reportsStore: StoreApi<ReadonlyMap<string, readonly TimedReport[]>>;
  readonly objects: GroupObjects;
  readonly getServerNowMs: () => number;
  /** Connects, and returns a function that disconnects. */
  readonly startSession: () => () => void;
  readonly retryConnection: () => void;
}

interface GroupSessionOptions {
  readonly baseUrl: string;
  readonly groupId: string;
  readonly openSocket: OpenSocket;
  readonly getAccount: () => ApiResult<Account>;
  /** The responses of `GET /me` and `GET /group` may have changed. */
  readonly onGroupChange: () => void;
  readonly onEditsRefused: (objects: readonly MapObject[]) => void;
}

export function createGroupSession({
  onGroupChange,
  onEditsRefused,
  ...connectionOptions
}: GroupSessionOptions): GroupSession {
  let connection: LiveConnection | null = null;
  let cursor: string | null = null;
  let clockOffsetMs = 0;
  let isGroupOutdated = false;
  let flushDelayMs = FLUSH_DELAY_MS;

  const getServerNowMs = (): number => Date.now() + clockOffsetMs;
  const clockSynchronizer = new ClockSynchronizer(
    { now: () => Date.now() },
    {
      getOffsetMs: () => clockOffsetMs,
      setOffsetMs: (offsetMs) => {
        clockOffsetMs = offsetMs;
      },
    }
  );
  const reports = new BatchedMap<readonly TimedReport[]>(() => flushDelayMs);
  const objects = new GroupObjects({
    sendObject: (object) =>
      connection?.send({ type: 'publish', object }) ?? false,
    getServerNowMs,
    getFlushDelayMs: () => flushDelayMs,
    onEditsRefused,
  });
  const statusStore = createStore<SessionStatus>(() => ({
    connection: { status: 'connecting' },
    isSynced: false,
    nowMs: getServerNowMs(),
  }));

  function appendReport(report: TimedReport): void {
    const recentReports = reports.get(report.entityId) ?? [];
    const latest = recentReports.at(-1);
    if (latest && latest.timeMs >= report.timeMs) return;
    reports.set(report.entityId, [
      ...recentReports.slice(1 - RECENT_REPORT_COUNT),
      report,
    ]);
  }

  function handleEvent(event: ServerEvent): void {
    if ('cursor' in event) cursor = event.cursor;
    switch (event.type) {
      case 'position':
        return appendReport(convertToTimedReport(event));
      case 'object':
        return objects.handleObjectEvent(event);
      case 'publish-result':
        return objects.handlePublishResult(event);
      case 'cursor-reset':
        return objects.handleCursorReset();
      case 'heartbeat':
        void clockSynchronizer.handleHeartbeat(event.serverTime);
        return;
      case 'member-removed':
        isGroupOutdated = true;
        return reports.set(event.entityId, undefined);
      case 'group-changed':
        isGroupOutdated = true;
        return;
      case 'synced':
        isGroupOutdated = true;
        flushDelayMs = FLUSH_DELAY_MS;
        reports.flush();
        objects.flushChanges();
        return statusStore.setState({
          isSynced: true,
          nowMs: getServerNowMs(),
        });
    }
  }

  function handleTick(): void {
    statusStore.setState({ nowMs: getServerNowMs() });
    // Hundreds of people join at a briefing, so reloads wait for the tick.
    if (isGroupOutdated) onGroupChange();
    isGroupOutdated = false;
  }

  function startSession(): () => void {
    const newConnection = new LiveConnection({
      ...connectionOptions,
      token: null,
      getCursor: () => cursor,
      onOpen: () => {
        flushDelayMs = CATCH_UP_FLUSH_DELAY_MS;
        clockSynchronizer.handleOpen();
        objects.handleSocketOpen();
      },
      onEvent: handleEvent,
      onStateChange: (state) => {
        statusStore.setState({ connection: state });
        if (state.status === 'disconnected' && state.reason !== 'unreachable')
          onGroupChange();
      },
    });
    connection = newConnection;
    newConnection.connect();
    const clockTimer = setInterval(handleTick, CLOCK_INTERVAL_MS);
    return () => {
      clearInterval(clockTimer);
      newConnection.close();
    };
  }

  return {
    statusStore,
    reportsStore: reports.store,
    objects,
    getServerNowMs,
    startSession,
    retryConnection: () => connection?.connect(),
  };
}
