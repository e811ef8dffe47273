import {
  type ConnectionState,
  LiveConnection,
  type OpenSocket,
} from '@northing/client';
import type { ClientEvent } from '@northing/protocol';
import type { StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/core/clock/clock';
import type { AccountFeature } from '@/features/account/create-account-feature';
import { selectAccount, type Session } from '@/features/account/domain/session';

import type { GroupState } from './group-state';
import { reduceServerEvent } from './reduce-server-event';

interface ConnectionDependencies {
  readonly store: StoreApi<GroupState>;
  readonly account: AccountFeature;
  readonly openSocket: OpenSocket;
  readonly clock: Clock;
}

/** Keeps one connection open for as long as the user is in one group. */
export class GroupConnection {
  private connection: LiveConnection | null = null;
  /** Identifies the session and the group that `connection` serves. */
  private scopeKey: string | null = null;

  constructor(private readonly dependencies: ConnectionDependencies) {
    dependencies.account.store.subscribe(() => this.followSession());
    this.followSession();
  }

  /** Skips the backoff. */
  reconnect(): void {
    this.connection?.connect();
  }

  /** Returns `false` if no socket is open. */
  sendEvent(event: ClientEvent): boolean {
    return this.connection?.send(event) ?? false;
  }

  private followSession(): void {
    const { store, account } = this.dependencies;
    const { session } = account.store.getState();
    const isSignedIn = session.status === 'signed-in';
    const scopeKey = isSignedIn
      ? `${session.token}/${session.account.group?.id}`
      : null;
    if (scopeKey === this.scopeKey) return;

    this.scopeKey = scopeKey;
    this.connection?.close();
    this.connection =
      isSignedIn && session.account.group
        ? this.createConnection(session)
        : null;
    store.setState({
      reportsByEntityId: new Map(),
      connection: {
        status: 'disconnected',
        reason: isSignedIn ? 'no-group' : 'signed-out',
      },
    });
    this.connection?.connect();
  }

  private createConnection(session: Session): LiveConnection {
    const { store, account, openSocket, clock } = this.dependencies;
    return new LiveConnection({
      baseUrl: session.baseUrl,
      token: session.token,
      openSocket,
      getAccount: () => account.createApiClient(session).getAccount(),
      onEvent: (event) =>
        store.setState((state) =>
          reduceServerEvent(state, { event, nowMs: clock.now() })
        ),
      onStateChange: (connection) => this.handleStateChange(connection),
    });
  }

  private handleStateChange(connection: ConnectionState): void {
    const { store, account } = this.dependencies;
    store.setState({ connection });

    const reason =
      connection.status === 'disconnected' ? connection.reason : null;
    const isSubscribed = selectAccount(
      account.store.getState()
    )?.subscriptionActive;
    const isAccountOutdated =
      reason === 'no-group' ||
      (reason === 'subscription-expired' && isSubscribed) ||
      (connection.status === 'live' && !isSubscribed);

    if (reason === 'signed-out') void account.discardRevokedSession();
    else if (isAccountOutdated) void account.refreshAccount();
  }
}
