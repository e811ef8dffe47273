import type { ConnectionState } from '@northing/client';
import type { OwnPosition } from '@northing/protocol';

import { type AppResult, catchAsError } from '@/core/errors/app-error';
import { t } from '@/core/i18n/translate';
import {
  selectAccount,
  type Session,
  type SessionState,
} from '@/features/account/domain/session';

import { GroupSession, type GroupSessionDependencies } from './group-session';
import { buildRosterState, hasSharingConsent } from './group-state';
import { getGroupScope, reconcileScopes } from './reconcile-scopes';

/** Keeps one {@link GroupSession} for as long as the user is in one group. */
export class GroupConnection {
  private groupSession: GroupSession | null = null;
  /** Identifies the token and the group that `groupSession` serves. */
  private sessionKey: string | null = null;
  /** Counts changes of `sessionKey`, so that an overtaken start is abandoned. */
  private generation = 0;
  /** The next `reconnect()` or refresh of the account repeats a failed open. */
  private hasOpenFailed = false;

  constructor(private readonly dependencies: GroupSessionDependencies) {}

  /** Follows the account from now on. Resolves when stored data is loaded. */
  start(): Promise<void> {
    this.dependencies.account.store.subscribe(() => void this.followAccount());
    return this.followAccount();
  }

  /** Skips the backoff. */
  reconnect(): void {
    if (this.groupSession) this.groupSession.connection.connect();
    else void this.followAccount();
  }

  runDueDeadlines(): void {
    this.groupSession?.connection.runDueDeadlines();
  }

  reportPosition(position: OwnPosition): AppResult {
    return catchAsError('error.saveFailed', async () =>
      this.groupSession?.uploader.reportPosition(position)
    );
  }

  async discardUnsentPositions(): Promise<void> {
    await this.groupSession?.uploader.discardLog();
  }

  private async followAccount(): Promise<void> {
    const { store, account, toasts } = this.dependencies;
    const { session } = account.store.getState();
    const isSignedIn = session.status === 'signed-in';
    const sessionKey = isSignedIn
      ? `${session.token}/${session.account.group?.id}`
      : null;
    if (sessionKey === this.sessionKey && !this.hasOpenFailed) return;

    this.sessionKey = sessionKey;
    this.hasOpenFailed = false;
    this.closeGroupSession(getInitialState(session));
    if (!isSignedIn) return;

    const { generation } = this;
    try {
      await this.openGroupSession(session);
    } catch (cause) {
      toasts.showError({ textKey: 'error.saveFailed', cause });
      if (generation !== this.generation) return;

      this.hasOpenFailed = true;
      store.setState({
        connection: { status: 'disconnected', reason: 'unreachable' },
      });
    }
  }

  private closeGroupSession(connection: ConnectionState): void {
    this.generation++;
    this.groupSession?.close();
    this.groupSession = null;
    this.dependencies.positionHistory.eraseAll();
    this.dependencies.store.setState({
      ...buildRosterState(null),
      reportsByEntityId: new Map(),
      connection,
    });
  }

  private async openGroupSession(session: Session): Promise<void> {
    const { dependencies, generation } = this;
    const scope = getGroupScope(session);
    await reconcileScopes(session, dependencies);
    if (scope === null) return;

    // Signing out ends the consent after the session with its log has closed.
    if (!hasSharingConsent(dependencies.store.getState(), session.account)) {
      await dependencies.openPositionLog(scope).deleteAll();
    }
    const snapshot = await dependencies.repository.readSnapshot(scope.groupId);
    if (generation !== this.generation) return;

    dependencies.store.setState(buildRosterState(snapshot.roster));
    this.groupSession = new GroupSession({
      ...dependencies,
      ...scope,
      token: session.token,
      snapshot,
      onStateChange: (state) => this.handleStateChange(state),
    });
    this.groupSession.connection.connect();
  }

  private handleStateChange(connection: ConnectionState): void {
    const { store, account, toasts } = this.dependencies;
    store.setState({ connection });

    const user = selectAccount(account.store.getState());
    const reason =
      connection.status === 'disconnected' ? connection.reason : null;
    const isSubscriptionOutdated = user?.subscriptionActive
      ? reason === 'subscription-expired'
      : connection.status === 'live';

    if (reason === 'signed-out') {
      void account.discardRevokedSession();
    } else if (reason === 'no-group' && user?.group) {
      toasts.showMessage(t('group.left', { name: user.group.name }));
      toasts.reportFailure(account.clearGroup());
      // The user may have joined another group on another device.
      void account.refreshAccount();
    } else if (isSubscriptionOutdated) {
      void account.refreshAccount();
    }
  }
}

function getInitialState(session: SessionState): ConnectionState {
  if (session.status === 'signed-out') {
    return { status: 'disconnected', reason: 'signed-out' };
  }
  return session.account.group === null
    ? { status: 'disconnected', reason: 'no-group' }
    : { status: 'connecting' };
}
