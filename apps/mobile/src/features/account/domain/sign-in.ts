import {
  type ApiClient,
  parseServerAddress,
  type ServerEndpoint,
} from '@northing/client';
import { emailSchema, signInCodeSchema } from '@northing/protocol';
import { err, ok } from 'neverthrow';
import type { StoreApi } from 'zustand/vanilla';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { convertApiError } from '@/core/server-calls/convert-api-error';
import type { StoredValue } from '@/core/storage/stored-value';
import type { LicenceFeature } from '@/features/licence/create-licence-feature';
import { createLimitError } from '@/features/licence/domain/tier-limits';

import type { AccountState, Session } from './session';

/** Identifies a code that was requested. */
export interface CodeRequest {
  readonly baseUrl: string;
  readonly email: string;
}

export interface SignIn {
  /** Selects the server of the next sign-in from a typed address. */
  readonly selectServer: (text: string) => AppResult;
  /** Validates `email` as typed, and resolves with the normalized request. */
  readonly requestCode: (request: CodeRequest) => AppResult<CodeRequest>;
  readonly verifyCode: (request: CodeRequest, text: string) => AppResult;
}

interface SignInDependencies {
  readonly store: StoreApi<AccountState>;
  readonly licence: LicenceFeature;
  readonly defaultServerUrl: string | null;
  /** `null` follows the default server of the installed build. */
  readonly storedServerUrl: StoredValue<string | null>;
  readonly createApiClient: (endpoint: ServerEndpoint) => ApiClient;
  readonly startSession: (session: Session) => AppResult;
}

export function createSignIn({
  store,
  licence,
  defaultServerUrl,
  storedServerUrl,
  createApiClient,
  startSession,
}: SignInDependencies): SignIn {
  /** A code works once, so a retry after a failed `GET /me` reuses its token. */
  const unusedTokens = new Map<string, string>();

  async function fetchToken(
    { baseUrl, email }: CodeRequest,
    code: string
  ): AppResult<string> {
    const key = `${baseUrl} ${email} ${code}`;
    const unusedToken = unusedTokens.get(key);
    if (unusedToken !== undefined) return ok(unusedToken);

    const api = createApiClient({ baseUrl, token: null });
    const result = await api.verifySignInCode({ email, code });
    if (result.isErr()) return err(convertApiError(result.error));
    unusedTokens.set(key, result.value.token);
    return ok(result.value.token);
  }

  return {
    selectServer: async (text) => {
      const address = parseServerAddress(text);
      if (address.isErr()) {
        return err({ textKey: `account.error.${address.error.code}` });
      }
      const serverUrl = address.value;
      return catchAsError('error.saveFailed', async () => {
        await storedServerUrl.write(
          serverUrl === defaultServerUrl ? null : serverUrl
        );
        store.setState({ serverUrl });
      });
    },

    requestCode: async ({ baseUrl, email: text }) => {
      if (!licence.getLimits().serverAccess) {
        return err(createLimitError('serverAccess'));
      }
      const email = emailSchema.safeParse(text).data;
      if (email === undefined)
        return err({ textKey: 'account.error.invalidEmail' });

      const api = createApiClient({ baseUrl, token: null });
      const result = await api.requestSignInCode(email);
      return result.map(() => ({ baseUrl, email })).mapErr(convertApiError);
    },

    verifyCode: async ({ baseUrl, email }, text) => {
      if (!licence.getLimits().serverAccess) {
        return err(createLimitError('serverAccess'));
      }
      const code = signInCodeSchema.safeParse(text).data;
      if (code === undefined)
        return err({ textKey: 'account.error.codeFormat' });

      const token = await fetchToken({ baseUrl, email }, code);
      if (token.isErr()) return err(token.error);

      const endpoint = { baseUrl, token: token.value };
      const account = await createApiClient(endpoint).getAccount();
      if (account.isErr()) return err(convertApiError(account.error));

      unusedTokens.clear();
      return startSession({ ...endpoint, account: account.value });
    },
  };
}
