import type { OpenSocket } from '@northing/client';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';
import type { LocationFeature } from '@/features/location/create-location-feature';
import type { SettingsFeature } from '@/features/settings/create-settings-feature';

import { GroupConnection } from './domain/group-connection';
import type { GroupState } from './domain/group-state';
import { createMembership, type Membership } from './domain/membership';
import { startPositionSender } from './domain/position-sender';

export interface GroupFeature extends Membership {
  readonly store: StoreApi<GroupState>;
  readonly connection: GroupConnection;
  /** The choice holds for the current group only. */
  readonly setSharing: (isSharing: boolean) => AppResult;
}

interface GroupDependencies {
  readonly clock: Clock;
  readonly keyValueStorage: KeyValueStorage;
  readonly openSocket: OpenSocket;
  readonly settings: SettingsFeature;
  readonly location: LocationFeature;
  readonly account: AccountFeature;
}

export async function createGroupFeature(
  dependencies: GroupDependencies
): Promise<GroupFeature> {
  const { account, keyValueStorage } = dependencies;
  const storedSharingGroupId = createStoredValue(keyValueStorage, {
    key: 'sharingGroupId.v1',
    schema: z.string().nullable(),
    defaultValue: null,
  });
  const sharingGroupId = await storedSharingGroupId.read();
  const store = createStore<GroupState>(() => ({
    connection: { status: 'disconnected', reason: 'signed-out' },
    clockOffsetMs: 0,
    reportsByEntityId: new Map(),
    sharingGroupId,
  }));

  const connection = new GroupConnection({ ...dependencies, store });
  startPositionSender({ ...dependencies, store, connection });

  return {
    store,
    connection,
    ...createMembership(account),
    setSharing: (isSharing) => {
      const group = selectAccount(account.store.getState())?.group;
      const groupId = isSharing && group ? group.id : null;
      // Sharing stops at once, even if the write fails.
      store.setState({ sharingGroupId: groupId });
      return catchAsError('error.saveFailed', () =>
        storedSharingGroupId.write(groupId)
      );
    },
  };
}
