import type { Database } from '../../core/database/open-database';
import type { GroupPosition } from '../positions/insert-positions';
import type { PositionWriter } from '../positions/position-writer';
import type { ContactWriter } from './contact-writer';
import { selectUsableFixes } from './fix-filter';
import type { TrackerFix, TrackerMessage } from './protocols/tracker-message';
import { raiseTrackerEmergency } from './tracker-emergency';
import type { RegisteredTracker, TrackerRegistry } from './tracker-registry';

/**
 * Resolves with `true` when the `messages` of `deviceId` are committed, or with
 * `false`, having stored nothing, if no subscribed group has that device.
 */
export type MessageHandler = (
  deviceId: string,
  messages: readonly TrackerMessage[]
) => Promise<boolean>;

interface HandlerDependencies {
  readonly database: Database;
  readonly positionWriter: PositionWriter;
  readonly registry: TrackerRegistry;
  readonly contactWriter: ContactWriter;
}

export function createMessageHandler({
  database,
  positionWriter,
  registry,
  contactWriter,
}: HandlerDependencies): MessageHandler {
  return async (deviceId, messages) => {
    const tracker = await registry.findActiveTracker(deviceId);
    if (tracker === null) return false;
    contactWriter.recordContact(tracker.id);

    const fixes = messages.flatMap((message) => message.fixes);
    const positions = selectUsableFixes(fixes, Date.now()).map((fix) =>
      buildTrackerPosition(tracker, fix)
    );
    if (positions.length > 0) await positionWriter.commit(positions);

    const sos = messages.findLast(({ isSos }) => isSos);
    if (sos) {
      // Without a fix the clock can stop, so a new press would look retransmitted.
      const deviceTimeMs =
        sos.fixes.find(({ isValid }) => isValid)?.timeMs ?? null;
      await raiseTrackerEmergency(database, { tracker, deviceTimeMs });
    }
    return true;
  };
}

function buildTrackerPosition(
  { id, groupId, name, icon }: RegisteredTracker,
  fix: TrackerFix
): GroupPosition {
  return {
    groupId,
    report: {
      entityId: id,
      entityType: 'tracker',
      name,
      icon,
      lat: fix.lat,
      lon: fix.lon,
      speed: fix.speedMps,
      heading: fix.headingDeg,
      at: new Date(fix.timeMs).toISOString(),
    },
  };
}
