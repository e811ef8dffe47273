import {
  type ClientEvent,
  MAX_POSITION_BATCH_SIZE,
  type OwnPosition,
} from '@northing/protocol';

import type { Clock } from '@/core/clock/clock';
import type { AccountFeature } from '@/features/account/create-account-feature';

import type { PositionLog } from './position-log';

/** A socket that still works this long after a report has delivered it. */
const DELIVERY_MARGIN_MS = 60_000;

interface UploaderDependencies {
  readonly userId: string;
  readonly positionLog: PositionLog;
  readonly account: Pick<AccountFeature, 'callServer'>;
  readonly serverClock: Clock;
  readonly sendEvent: (event: ClientEvent) => boolean;
}

/** Sends own reports on the socket, and backfills whatever it may have lost. */
export class PositionUploader {
  private isBackfillPending = true;
  private isUploading = false;
  private isClosed = false;

  constructor(private readonly dependencies: UploaderDependencies) {}

  async reportPosition(position: OwnPosition): Promise<void> {
    const { positionLog, serverClock } = this.dependencies;
    // Android delivers delayed fixes in bursts that exceed the socket's limit.
    const ageMs = serverClock.now() - Date.parse(position.at);
    if (ageMs > DELIVERY_MARGIN_MS / 2) this.isBackfillPending = true;
    else this.sendPosition(position);

    await positionLog.appendPosition(position);
  }

  async handleOpen(): Promise<void> {
    this.isBackfillPending = true;
    const newestPosition = await this.dependencies.positionLog.findNewest();
    if (newestPosition) this.sendPosition(newestPosition);
  }

  async handleHeartbeat(): Promise<void> {
    const { positionLog, serverClock } = this.dependencies;
    if (this.isUploading) return;

    if (this.isBackfillPending) return this.runBackfill();
    await positionLog.deleteBeforeTime(serverClock.now() - DELIVERY_MARGIN_MS);
  }

  discardLog(): Promise<void> {
    return this.dependencies.positionLog.deleteAll();
  }

  close(): void {
    this.isClosed = true;
  }

  private async runBackfill(): Promise<void> {
    let isComplete = false;
    this.isUploading = true;
    this.isBackfillPending = false;
    try {
      isComplete = await this.uploadLog();
    } finally {
      this.isUploading = false;
      if (!isComplete) this.isBackfillPending = true;
    }
  }

  /** Returns `false` if positions remain. */
  private async uploadLog(): Promise<boolean> {
    const { positionLog, account } = this.dependencies;
    const entries = await positionLog.listOldest(MAX_POSITION_BATCH_SIZE);
    const lastEntry = entries.at(-1);
    if (lastEntry === undefined) return true;
    // After `close()`, the account may be in another group.
    if (this.isClosed) return false;

    const result = await account.callServer((api) =>
      api.uploadPositions(entries.map(({ position }) => position))
    );
    if (result.isErr()) return false;

    await positionLog.deleteThroughId(lastEntry.id);
    return this.uploadLog();
  }

  private sendPosition(position: OwnPosition): void {
    const { userId, sendEvent } = this.dependencies;
    sendEvent({ type: 'position', entityId: userId, ...position });
  }
}
