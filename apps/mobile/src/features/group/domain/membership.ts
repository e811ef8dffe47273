import {
  type Account,
  inviteCodeSchema,
  nameSchema,
  type Role,
  type Tracker,
  type TrackerCreation,
} from '@northing/protocol';
import { err } from 'neverthrow';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { convertApiError } from '@/core/server-calls/convert-api-error';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { omitGroup, type Session } from '@/features/account/domain/session';

import { reconcileScopes, type ScopeDependencies } from './reconcile-scopes';
import type { RosterLoader } from './roster-loader';

export interface Membership {
  /** Takes typed text, and resolves with the updated account. */
  readonly createGroup: (nameText: string) => AppResult<Account>;
  /** Takes typed text, and resolves with the updated account. */
  readonly joinGroup: (codeText: string) => AppResult<Account>;
  readonly leaveGroup: (account: Account) => AppResult;
  readonly removeMember: (userId: string) => AppResult;
  readonly changeRole: (userId: string, role: Role) => AppResult;
  readonly addTracker: (fields: TrackerCreation) => AppResult<Tracker>;
  readonly removeTracker: (id: string) => AppResult;
  readonly deleteAccount: (session: Session) => AppResult;
}

interface MembershipDependencies extends ScopeDependencies {
  readonly account: AccountFeature;
  readonly rosterLoader: RosterLoader;
}

export function createMembership(
  dependencies: MembershipDependencies
): Membership {
  const { account, rosterLoader } = dependencies;
  const { callServer } = account;

  /** Refreshes after a refusal too: an earlier attempt may have succeeded. */
  async function refreshAfter(call: AppResult<unknown>): AppResult<Account> {
    const result = await call;
    if (result.isErr() && result.error.isTransient) return err(result.error);

    const refreshResult = await account.refreshAccount();
    return result.andThen(() => refreshResult);
  }

  async function reloadRosterAfter<T>(call: AppResult<T>): AppResult<T> {
    const result = await call;
    if (result.isOk()) await rosterLoader.loadRoster();
    return result;
  }

  async function deleteAccount(session: Session): AppResult {
    // `callServer` would discard a response that follows the socket's 4401.
    const result = await account.createApiClient(session).deleteAccount();
    if (result.isErr()) return err(convertApiError(result.error));

    const signOutResult = await account.signOut();
    const releaseResult = await catchAsError('error.saveFailed', () =>
      reconcileScopes(omitGroup(session), dependencies)
    );
    return signOutResult.andThen(() => releaseResult);
  }

  return {
    deleteAccount,
    createGroup: async (nameText) => {
      const name = nameSchema.safeParse(nameText).data;
      if (name === undefined)
        return err({ textKey: 'account.error.invalidName' });
      return refreshAfter(callServer((api) => api.createGroup(name)));
    },
    joinGroup: async (codeText) => {
      const code = inviteCodeSchema.safeParse(codeText).data;
      if (code === undefined)
        return err({ textKey: 'group.error.inviteFormat' });
      return refreshAfter(callServer((api) => api.joinGroup(code)));
    },
    leaveGroup: async ({ userId }) => {
      const result = await callServer((api) => api.removeMember(userId));
      return result.isOk() ? account.clearGroup() : result;
    },
    removeMember: (userId) =>
      reloadRosterAfter(callServer((api) => api.removeMember(userId))),
    addTracker: (fields) =>
      reloadRosterAfter(callServer((api) => api.addTracker(fields))),
    removeTracker: (id) =>
      reloadRosterAfter(callServer((api) => api.removeTracker(id))),
    changeRole: (userId, role) =>
      reloadRosterAfter(
        callServer((api) => api.changeMemberRole(userId, role))
      ),
  };
}
