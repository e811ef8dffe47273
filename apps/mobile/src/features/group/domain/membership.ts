import { type Account, inviteCodeSchema, nameSchema } from '@northing/protocol';
import { err } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';
import type { AccountFeature } from '@/features/account/create-account-feature';

/** Each operation takes typed text, and resolves with the updated account. */
export interface Membership {
  readonly createGroup: (nameText: string) => AppResult<Account>;
  readonly joinGroup: (codeText: string) => AppResult<Account>;
}

export function createMembership({
  callServer,
  refreshAccount,
}: AccountFeature): Membership {
  /** Refreshes after a refusal too: an earlier attempt may have succeeded. */
  async function refreshAfter(call: AppResult<unknown>): AppResult<Account> {
    const result = await call;
    if (result.isErr() && result.error.isTransient) return err(result.error);

    const account = await refreshAccount();
    return result.andThen(() => account);
  }

  return {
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
  };
}
