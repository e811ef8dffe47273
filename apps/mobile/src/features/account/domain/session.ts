import type { ApiClient, ApiResult } from '@northing/client';
import type { Account } from '@northing/protocol';

export type ServerCall<T> = (api: ApiClient) => ApiResult<T>;

export interface Session {
  /** The server that issued `token`, and the only one that receives it. */
  readonly baseUrl: string;
  readonly token: string;
  /** The latest `/me` response, which is kept for use without a network. */
  readonly account: Account;
}

export type SessionState =
  | { readonly status: 'signed-out'; readonly wasRevoked: boolean }
  | ({ readonly status: 'signed-in' } & Session);

export interface AccountState {
  /** The server of the next sign-in, or `null` if the user must enter one. */
  readonly serverUrl: string | null;
  readonly session: SessionState;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SessionRepository {
  readSession(): Promise<Session | null>;
  writeSession(session: Session): Promise<void>;
  /** Updates the account of the stored `session`. */
  writeAccount(session: Session): Promise<void>;
  deleteSession(): Promise<void>;
}

export function selectAccount({ session }: AccountState): Account | null {
  return session.status === 'signed-in' ? session.account : null;
}

/** The server names a new user by the local part of the e-mail address. */
export function hasDefaultName({ email, name }: Account): boolean {
  return email.startsWith(`${name}@`);
}

export function omitGroup(session: Session): Session {
  const account = {
    ...session.account,
    group: null,
    role: null,
    subscriptionActive: false,
    subscriptionEndsAt: null,
  };
  return { ...session, account };
}
