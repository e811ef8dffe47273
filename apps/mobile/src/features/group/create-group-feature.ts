import type { OpenSocket } from '@northing/client';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CoreServices } from '@/core/create-core';
import type { KeyValueStorage } from '@/core/storage/stored-value';
import type { AccountFeature } from '@/features/account/create-account-feature';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { ObjectsFeature } from '@/features/objects/create-objects-feature';
import type { RoutesFeature } from '@/features/routes/create-routes-feature';
import type { SettingsFeature } from '@/features/settings/create-settings-feature';
import type { TracksFeature } from '@/features/tracks/create-tracks-feature';

import { createStoredGroupValues } from './data/create-stored-group-values';
import { SqliteGroupRepository } from './data/sqlite-group-repository';
import { SqlitePositionLog } from './data/sqlite-position-log';
import { startEmergencyAlerts } from './domain/emergency-alerts';
import { startEmergencyCompletion } from './domain/emergency-completion';
import type { EmergencyNotifier } from './domain/emergency-notifier';
import {
  createEmergencyStore,
  type EmergencyStore,
} from './domain/emergency-store';
import { GroupConnection } from './domain/group-connection';
import { buildRosterState, type GroupState } from './domain/group-state';
import { createMembership, type Membership } from './domain/membership';
import {
  startNetworkRecovery,
  type SubscribeToNetwork,
} from './domain/network-recovery';
import { PositionHistory } from './domain/position-history';
import {
  type ReadBatteryPercent,
  startPositionSender,
} from './domain/position-sender';
import { createPublishLines, type PublishLines } from './domain/publish-lines';
import {
  createRaiseEmergency,
  type RaiseEmergency,
} from './domain/raise-emergency';
import { RosterLoader } from './domain/roster-loader';
import { type SetSharing, startSharingConsent } from './domain/sharing-consent';

export interface GroupFeature extends Membership, EmergencyStore {
  readonly store: StoreApi<GroupState>;
  readonly connection: GroupConnection;
  readonly emergencyNotifier: EmergencyNotifier;
  readonly positionHistory: PositionHistory;
  readonly rosterLoader: RosterLoader;
  readonly publishLines: PublishLines;
  readonly raiseEmergency: RaiseEmergency;
  readonly setSharing: SetSharing;
}

interface GroupDependencies extends CoreServices {
  readonly emergencyNotifier: EmergencyNotifier;
  readonly keyValueStorage: KeyValueStorage;
  readonly openSocket: OpenSocket;
  readonly readBatteryPercent: ReadBatteryPercent;
  readonly subscribeToNetwork: SubscribeToNetwork;
  readonly settings: SettingsFeature;
  readonly location: LocationFeature;
  readonly account: AccountFeature;
  readonly routes: RoutesFeature;
  readonly tracks: TracksFeature;
  readonly objects: ObjectsFeature;
}

export async function createGroupFeature(
  dependencies: GroupDependencies
): Promise<GroupFeature> {
  const { database, keyValueStorage, routes } = dependencies;
  const storedValues = createStoredGroupValues(keyValueStorage);
  const sharingConsent = await storedValues.storedSharingConsent.read();
  const store = createStore<GroupState>(() => ({
    connection: { status: 'disconnected', reason: 'signed-out' },
    ...buildRosterState(null),
    reportsByEntityId: new Map(),
    sharingConsent,
  }));

  const repository = new SqliteGroupRepository(database);
  const services = {
    ...(await createEmergencyStore({ ...dependencies, ...storedValues })),
    store,
    emergencyNotifier: dependencies.emergencyNotifier,
    positionHistory: new PositionHistory(dependencies),
    rosterLoader: new RosterLoader({ ...dependencies, store, repository }),
  };
  const base = { ...dependencies, ...services, ...storedValues, repository };

  const connection = new GroupConnection({
    ...base,
    openPositionLog: (scope) => new SqlitePositionLog(database, scope),
    onEntityMove: ({ entityId, lat, lon, at }) =>
      routes.guidanceController.moveTarget({
        targetId: entityId,
        position: { lat, lon },
        timeMs: Date.parse(at) - dependencies.serverClock.getOffsetMs(),
      }),
  });
  startEmergencyAlerts(base);
  await connection.start();
  startNetworkRecovery({ ...base, connection });
  startPositionSender({ ...base, connection });
  startEmergencyCompletion(base);

  return {
    ...services,
    ...createMembership(base),
    connection,
    publishLines: createPublishLines(base),
    raiseEmergency: createRaiseEmergency(base),
    setSharing: startSharingConsent({ ...base, connection }),
  };
}
