import type { Invite } from '@northing/protocol';
import { QrCodeIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { Button } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { EmptyState } from '../../../../core/components/empty-state';
import { useCore } from '../../../../core/core-context';
import { t } from '../../../../core/i18n/translate';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../../account/presentation/account-context';
import { useSessionStatus } from '../../../group/presentation/group-context';
import { InviteCard } from './_invite-card';
import { useRetainedResponse } from './_use-retained-response';
import styles from './manage-screen.module.css';

export function InvitePage(): ReactNode {
  const { role } = useAccount();
  const nowMs = useSessionStatus('nowMs');
  const [invite, setInvite] = useRetainedResponse<Invite>(['invite']);
  const creation = useApiMutation({
    call: (api) => api.createInvite(),
    onSuccess: setInvite,
  });
  if (role !== 'leader')
    return <p className="card">{t('invites.leadersOnly')}</p>;

  const isValid = invite !== null && nowMs < Date.parse(invite.expiresAt);
  return (
    <>
      {isValid ? (
        <InviteCard invite={invite} />
      ) : (
        <div className="card">
          <EmptyState
            icon={QrCodeIcon}
            title={t('invites.empty.title')}
            message={t('invites.empty.message')}
          >
            <Button
              label={t('invites.create')}
              isPending={creation.isPending}
              onClick={() => creation.mutate()}
            />
          </EmptyState>
        </div>
      )}
      <div className={styles.actionCard}>
        <p className="secondary">{t('invites.revokeHint')}</p>
        {isValid && (
          <Button
            variant="secondary"
            label={t('invites.createAnother')}
            isPending={creation.isPending}
            onClick={() => creation.mutate()}
          />
        )}
        <RevokeButton onRevoked={() => setInvite(null)} />
      </div>
    </>
  );
}

function RevokeButton({
  onRevoked,
}: {
  readonly onRevoked: () => void;
}): ReactNode {
  const { toasts } = useCore();
  const revocation = useApiMutation({
    call: (api) => api.revokeInvites(),
    onSuccess: () => {
      onRevoked();
      toasts.showMessage(t('group.revoked'));
    },
  });

  return (
    <ConfirmedAction
      title={t('group.revokeTitle')}
      message={t('group.revokeMessage')}
      confirmLabel={t('group.revokeConfirm')}
      onConfirm={revocation.mutate}
    >
      {(openDialog) => (
        <Button
          variant="secondary"
          label={t('group.revoke')}
          onClick={openDialog}
        />
      )}
    </ConfirmedAction>
  );
}
