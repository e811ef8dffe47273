import {
  ClockSynchronizer,
  type ConnectionState,
  LiveConnection,
  type OpenSocket,
} from '@northing/client';
import type {
  ClientEvent,
  PositionReport,
  ServerEvent,
} from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { ServerClock } from '@/core/clock/server-clock';
import type { Toasts } from '@/core/toasts/toasts';
import type { AccountFeature } from '@/features/account/create-account-feature';

import type { GroupScope, GroupSnapshot } from './group-repository';
import type { GroupState } from './group-state';
import { LatestReports } from './latest-reports';
import { ObjectPublisher } from './object-publisher';
import { ObjectReceiver } from './object-receiver';
import type { PositionHistory } from './position-history';
import type { OpenPositionLog } from './position-log';
import { PositionUploader } from './position-uploader';
import type { ScopeDependencies } from './reconcile-scopes';
import type { RosterLoader } from './roster-loader';

export interface GroupSessionDependencies extends ScopeDependencies {
  readonly store: StoreApi<GroupState>;
  readonly account: AccountFeature;
  readonly clock: Clock;
  readonly serverClock: ServerClock;
  readonly toasts: Toasts;
  readonly rosterLoader: RosterLoader;
  readonly positionHistory: PositionHistory;
  readonly openSocket: OpenSocket;
  readonly openPositionLog: OpenPositionLog;
  readonly onEntityMove: (report: PositionReport) => void;
}

interface GroupSessionOptions extends GroupSessionDependencies, GroupScope {
  readonly token: string;
  readonly snapshot: GroupSnapshot;
  readonly onStateChange: (state: ConnectionState) => void;
}

/**
 * Routes the socket events of one user in one group. Heartbeats drive all
 * periodic work, because timers do not run in Android's background.
 */
export class GroupSession {
  readonly connection: LiveConnection;
  readonly uploader: PositionUploader;
  private readonly clockSynchronizer: ClockSynchronizer;
  private readonly reports: LatestReports;
  private readonly receiver: ObjectReceiver;
  private readonly publisher: ObjectPublisher;
  private readonly unsubscribeFromObjects: () => void;

  constructor(private readonly options: GroupSessionOptions) {
    const { account, clock, serverClock, objects, snapshot } = options;
    const parts = {
      ...options,
      positionLog: options.openPositionLog(options),
      sendEvent: (event: ClientEvent) => this.connection.send(event),
    };
    this.clockSynchronizer = new ClockSynchronizer(clock, serverClock);
    this.reports = new LatestReports(parts, snapshot.reports);
    this.receiver = new ObjectReceiver(parts, snapshot.cursor);
    this.publisher = new ObjectPublisher(parts);
    this.uploader = new PositionUploader(parts);

    const endpoint = { baseUrl: options.baseUrl, token: options.token };
    this.connection = new LiveConnection({
      ...endpoint,
      groupId: options.groupId,
      openSocket: options.openSocket,
      getAccount: () => account.createApiClient(endpoint).getAccount(),
      getCursor: () => this.receiver.cursor,
      onOpen: () => this.handleOpen(),
      onEvent: (event) => this.handleEvent(event),
      onStateChange: (state) => {
        this.reportFailures(
          this.reports.saveChanges(),
          this.receiver.writeQueue()
        );
        options.onStateChange(state);
      },
    });
    this.unsubscribeFromObjects = objects.store.subscribe(() =>
      this.publisher.sendPendingObjects()
    );
  }

  close(): void {
    this.unsubscribeFromObjects();
    this.connection.close();
    this.receiver.discardQueue();
    this.uploader.close();
  }

  private handleOpen(): void {
    this.clockSynchronizer.handleOpen();
    this.reports.handleOpen();
    this.receiver.handleOpen();
    this.publisher.handleOpen();
    this.reportFailures(this.uploader.handleOpen());
  }

  private handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'heartbeat':
        return this.handleHeartbeat(event.serverTime);
      case 'position':
        return this.handlePosition(event);
      case 'member-removed':
        this.reports.removeEntity(event.entityId);
        this.options.positionHistory.eraseEntity(event.entityId);
        return this.handleRosterChange();
      case 'group-changed':
        return this.handleRosterChange();
      case 'synced':
        this.reports.removeUnconfirmed();
        this.handleRosterChange();
        break;
      case 'error':
        // A refused publish also gets a result, and a position is repeated.
        return;
    }
    this.reportFailures(this.receiver.receiveEvent(event));
  }

  private handleHeartbeat(serverTime: string): void {
    this.reportFailures(
      this.clockSynchronizer.handleHeartbeat(serverTime),
      this.receiver.writeQueue(),
      this.reports.saveChanges(),
      this.uploader.handleHeartbeat(),
      this.options.rosterLoader.handleHeartbeat(),
      this.options.positionHistory.loadMissingRanges()
    );
    this.publisher.sendPendingObjects();
  }

  private handlePosition(report: PositionReport): void {
    if (!this.reports.applyReport(report)) return;

    this.options.positionHistory.appendReport(report);
    this.options.onEntityMove(report);
  }

  private handleRosterChange(): void {
    this.reportFailures(
      this.reports.saveChanges(),
      this.options.rosterLoader.invalidateRoster()
    );
  }

  /** `tasks` reject only if the phone's storage fails. */
  private reportFailures(...tasks: Promise<void>[]): void {
    for (const task of tasks) {
      task.catch((cause: unknown) =>
        this.options.toasts.showError({ textKey: 'error.saveFailed', cause })
      );
    }
  }
}
