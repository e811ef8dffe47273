import type { ApiClient, ServerEndpoint } from '@northing/client';
import { err } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import { createTaskQueue } from '@/core/create-task-queue';
import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { convertApiError } from '@/core/server-calls/convert-api-error';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import { type AccountUpdater, createAccountUpdater } from './account-updater';
import type {
  AccountState,
  ServerCall,
  Session,
  SessionRepository,
} from './session';

export interface SessionManager extends AccountUpdater {
  /**
   * Loads the stored session if there is none yet. A failure deletes nothing.
   * On the free tier the session stays in storage, so nothing can use it.
   */
  readonly restoreSession: () => AppResult;
  readonly startSession: (session: Session) => AppResult;
  /** Calls the server as the signed-in user. A 401 ends the session. */
  readonly callServer: <T>(call: ServerCall<T>) => AppResult<T>;
  /** Ends the session on this phone, and on the server if it is reachable. */
  readonly signOut: () => AppResult;
  /** Ends a session that the server no longer accepts. */
  readonly discardRevokedSession: () => AppResult;
}

interface SessionDependencies {
  readonly store: StoreApi<AccountState>;
  readonly licence: LicenceFeature;
  readonly repository: SessionRepository;
  readonly createApiClient: (endpoint: ServerEndpoint) => ApiClient;
}

export function createSessionManager({
  store,
  licence,
  repository,
  createApiClient,
}: SessionDependencies): SessionManager {
  const enqueue = createTaskQueue();

  function getSession(): Session | null {
    const { session } = store.getState();
    return session.status === 'signed-in' ? session : null;
  }

  function setSession(session: Session): void {
    store.setState({ session: { ...session, status: 'signed-in' } });
  }

  function runWrite(write: () => Promise<void>): AppResult {
    return catchAsError('error.saveFailed', () => enqueue(write));
  }

  function endSession({ wasRevoked }: { wasRevoked: boolean }): AppResult {
    store.setState({ session: { status: 'signed-out', wasRevoked } });
    return runWrite(() => repository.deleteSession());
  }

  async function callServer<T>(call: ServerCall<T>): AppResult<T> {
    if (!licence.getLimits().serverAccess) {
      return err(createLimitError('serverAccess'));
    }
    const session = getSession();
    const result = session && (await call(createApiClient(session)));
    // The response to an ended session must not affect its successor.
    if (result === null || getSession()?.token !== session?.token) {
      return err({ textKey: 'serverError.unauthorized' });
    }
    if (result.isErr() && result.error.code === 'unauthorized') {
      await endSession({ wasRevoked: true });
    }
    return result.mapErr(convertApiError);
  }

  function writeAccount(session: Session): AppResult {
    setSession(session);
    return runWrite(() => repository.writeAccount(session));
  }

  function restoreSession(): AppResult {
    return catchAsError('account.error.tokenUnreadable', () =>
      enqueue(async () => {
        if (getSession() !== null || !licence.getLimits().serverAccess) return;
        const session = await repository.readSession();
        if (session !== null) setSession(session);
      })
    );
  }

  licence.store.subscribe(() => {
    if (licence.getLimits().serverAccess) void restoreSession();
    else
      store.setState({ session: { status: 'signed-out', wasRevoked: false } });
  });

  return {
    ...createAccountUpdater({ getSession, callServer, writeAccount }),
    callServer,
    restoreSession,
    startSession: (session) =>
      runWrite(async () => {
        await repository.writeSession(session);
        setSession(session);
      }),
    signOut: () => {
      void callServer((api) => api.signOut());
      return endSession({ wasRevoked: false });
    },
    discardRevokedSession: () => endSession({ wasRevoked: true }),
  };
}
