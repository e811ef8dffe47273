import type { Group } from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount } from '@/features/account/domain/session';

import type { GroupRepository } from './group-repository';
import { buildRosterState, type GroupState } from './group-state';

/** Bounds the requests of each phone while hundreds of people join. */
const MAX_RELOADS_PER_HEARTBEAT = 3;

interface RosterDependencies {
  readonly store: StoreApi<GroupState>;
  readonly repository: GroupRepository;
  readonly account: AccountFeature;
}

/** Keeps the list of members and trackers current, and stores it. */
export class RosterLoader {
  private isOutdated = false;
  private reloadCount = 0;
  // Loads are numbered by their start, so that a late response cannot undo a
  // removal.
  private startedLoadNumber = 0;
  private appliedLoadNumber = 0;

  constructor(private readonly dependencies: RosterDependencies) {}

  async loadRoster(): AppResult<Group> {
    const { store, repository, account } = this.dependencies;
    const loadNumber = ++this.startedLoadNumber;
    const result = await account.callServer((api) => api.getGroup());
    const user = selectAccount(account.store.getState());
    if (result.isErr() || result.value.id !== user?.group?.id) return result;
    if (loadNumber < this.appliedLoadNumber) return result;

    this.appliedLoadNumber = loadNumber;
    const roster = result.value;
    store.setState(buildRosterState(roster));
    const self = roster.members.find(({ userId }) => userId === user.userId);
    if (self && self.role !== user.role) await account.refreshAccount();

    return catchAsError('error.saveFailed', async () => {
      await repository.saveRoster(roster);
      return roster;
    });
  }

  async invalidateRoster(): Promise<void> {
    this.isOutdated = this.reloadCount >= MAX_RELOADS_PER_HEARTBEAT;
    if (this.isOutdated) return;

    this.reloadCount++;
    const result = await this.loadRoster();
    if (result.isErr()) this.isOutdated = true;
  }

  async handleHeartbeat(): Promise<void> {
    this.reloadCount = 0;
    if (this.isOutdated) await this.invalidateRoster();
  }
}
