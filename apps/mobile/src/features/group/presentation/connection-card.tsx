import type { ConnectionState } from '@northing/client';
import { spacing } from '@northing/design';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ListRow } from '@/core/components/list-row';
import { Notice } from '@/core/components/notice';
import { formatCount, t } from '@/core/i18n/translate';
import type { SessionState } from '@/features/account/domain/session';
import { useAccountState } from '@/features/account/presentation/account-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { CONNECTION_APPEARANCE } from './connection-appearance';
import { useGroupFeature, useGroupState } from './group-context';

/** The connection's status with its reason. */
export function ConnectionCard(): ReactNode {
  const { connection } = useGroupFeature();
  const state = useGroupState((groupState) => groupState.connection);
  const session = useAccountState((accountState) => accountState.session);
  const pendingCount = useObjectsState(({ pendingById }) => pendingById.size);

  const reason = state.status === 'disconnected' ? state.reason : null;
  const isAwaitingUser = reason === 'signed-out' || reason === 'no-group';
  const { icon, color } = CONNECTION_APPEARANCE[state.status];

  return (
    <Card style={{ paddingVertical: spacing.xs }}>
      <ListRow
        leading={
          <IconBadge
            icon={icon}
            color={isAwaitingUser ? 'secondaryText' : color}
          />
        }
        title={t(`connection.status.${state.status}`)}
        subtitle={describeConnection(state, session)}
      />
      {pendingCount > 0 && (
        <Notice
          icon={CloudUpload}
          color="secondaryText"
          message={formatCount('publish.waitingCount', pendingCount)}
        />
      )}
      {state.status === 'disconnected' && !isAwaitingUser && (
        <Button
          variant="plain"
          label={t('connection.retry')}
          onPress={() => connection.reconnect()}
        />
      )}
    </Card>
  );
}

function describeConnection(
  state: ConnectionState,
  session: SessionState
): string {
  const detail = state.status === 'disconnected' ? state.reason : state.status;
  if (detail !== 'subscription-expired' || session.status === 'signed-out') {
    return t(`connection.detail.${detail}`);
  }

  const { role, subscriptionEndsAt } = session.account;
  const cause = subscriptionEndsAt === null ? 'no-subscription' : detail;
  const remedy = t(`connection.subscribe.${role ?? 'member'}`, {
    server: session.baseUrl,
  });
  return `${t(`connection.detail.${cause}`)} ${remedy}`;
}
