import { type Account, nameSchema } from '@northing/protocol';
import { err, ok } from 'neverthrow';

import type { AppResult } from '@/core/errors/app-error';

import { omitGroup, type ServerCall, type Session } from './session';

export interface AccountUpdater {
  readonly refreshAccount: () => AppResult<Account>;
  /** Records that the membership has ended, without needing the server. */
  readonly clearGroup: () => AppResult;
  readonly renameAccount: (text: string) => AppResult<Account>;
}

interface UpdaterDependencies {
  readonly getSession: () => Session | null;
  readonly callServer: <T>(call: ServerCall<T>) => AppResult<T>;
  /** Takes effect at once, and resolves when the account is stored. */
  readonly writeAccount: (session: Session) => AppResult;
}

export function createAccountUpdater({
  getSession,
  callServer,
  writeAccount,
}: UpdaterDependencies): AccountUpdater {
  // Account updates are numbered by their start, so that a late response cannot
  // undo a join or a removal.
  let startedUpdateNumber = 0;
  let savedUpdateNumber = 0;

  function saveAccount(session: Session, updateNumber: number): AppResult {
    savedUpdateNumber = updateNumber;
    return writeAccount(session);
  }

  async function updateAccount(call: ServerCall<Account>): AppResult<Account> {
    const updateNumber = ++startedUpdateNumber;
    const result = await callServer(call);
    const session = getSession();
    if (result.isErr() || session === null) return result;
    if (updateNumber < savedUpdateNumber) return ok(session.account);

    const writeResult = await saveAccount(
      { ...session, account: result.value },
      updateNumber
    );
    return writeResult.andThen(() => result);
  }

  return {
    refreshAccount: () => updateAccount((api) => api.getAccount()),
    clearGroup: async () => {
      const session = getSession();
      return session === null
        ? ok()
        : saveAccount(omitGroup(session), ++startedUpdateNumber);
    },
    renameAccount: async (text) => {
      const name = nameSchema.safeParse(text);
      if (!name.success) return err({ textKey: 'account.error.invalidName' });
      return updateAccount((api) => api.renameAccount(name.data));
    },
  };
}
