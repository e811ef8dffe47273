import {
  ApiClient,
  type HttpTransport,
  type ServerEndpoint,
} from '@northing/client';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createStoredValue,
  type KeyValueStorage,
} from '@/core/storage/stored-value';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';

import { createSessionRepository } from './data/create-session-repository';
import type { AccountState, TokenStorage } from './domain/session';
import {
  createSessionManager,
  type SessionManager,
} from './domain/session-manager';
import { createSignIn, type SignIn } from './domain/sign-in';

export interface AccountFeature extends SessionManager, SignIn {
  readonly store: StoreApi<AccountState>;
  readonly defaultServerUrl: string | null;
  readonly createApiClient: (endpoint: ServerEndpoint) => ApiClient;
}

interface AccountDependencies {
  readonly defaultServerUrl: string | null;
  readonly fetch: HttpTransport['fetch'];
  readonly keyValueStorage: KeyValueStorage;
  readonly licence: LicenceFeature;
  readonly tokenStorage: TokenStorage;
}

export async function createAccountFeature({
  defaultServerUrl,
  fetch,
  keyValueStorage,
  licence,
  tokenStorage,
}: AccountDependencies): Promise<AccountFeature> {
  const storedServerUrl = createStoredValue(keyValueStorage, {
    key: 'serverUrl.v1',
    schema: z.string().nullable(),
    defaultValue: null,
  });
  const serverUrl = (await storedServerUrl.read()) ?? defaultServerUrl;
  const store = createStore<AccountState>(() => ({
    serverUrl,
    session: { status: 'signed-out', wasRevoked: false },
  }));

  const createApiClient = (endpoint: ServerEndpoint): ApiClient =>
    new ApiClient({ ...endpoint, fetch });
  const sessionManager = createSessionManager({
    store,
    licence,
    repository: createSessionRepository(keyValueStorage, tokenStorage),
    createApiClient,
  });
  // useSessionRefresh repeats a failed restore, and reports it.
  await sessionManager.restoreSession();

  const feature = {
    ...sessionManager,
    store,
    defaultServerUrl,
    createApiClient,
  };
  return {
    ...feature,
    ...createSignIn({ ...feature, licence, storedServerUrl }),
  };
}
