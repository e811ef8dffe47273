import { formatInviteLink } from '@northing/client';
import { formatInviteCode, type Invite } from '@northing/protocol';
import { MaximizeIcon, QrCodeIcon } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { type ReactNode, useRef } from 'react';

import { Button } from '../../../../core/components/button';
import { ConfirmedAction } from '../../../../core/components/confirm-dialog';
import { CopyButton } from '../../../../core/components/copy-button';
import { EmptyState } from '../../../../core/components/empty-state';
import { useCore } from '../../../../core/core-context';
import { formatDateTime } from '../../../../core/i18n/format-time';
import { t } from '../../../../core/i18n/translate';
import { useApiMutation } from '../../../../core/server-calls/use-api-mutation';
import { useAccount } from '../../../account/presentation/account-context';
import styles from './manage-screen.module.css';

export function InvitePage(): ReactNode {
  const { toasts } = useCore();
  const { role } = useAccount();
  const creation = useApiMutation({ call: (api) => api.createInvite() });
  const revocation = useApiMutation({
    call: (api) => api.revokeInvites(),
    onSuccess: () => {
      creation.reset();
      toasts.showMessage(t('group.revoked'));
    },
  });
  if (role !== 'leader')
    return <p className="card">{t('serverError.leader-required')}</p>;

  return (
    <>
      {creation.data ? (
        <InviteCard invite={creation.data} />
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
      <div className="card row">
        <p className="grow secondary">{t('invites.revokeHint')}</p>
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
      </div>
    </>
  );
}

function InviteCard({ invite }: { readonly invite: Invite }): ReactNode {
  const { group } = useAccount();
  const cardRef = useRef<HTMLDivElement>(null);
  const link = formatInviteLink({
    serverUrl: location.origin,
    code: invite.code,
  });

  function toggleFullscreen(): void {
    void (document.fullscreenElement
      ? document.exitFullscreen()
      : cardRef.current?.requestFullscreen());
  }

  return (
    <div ref={cardRef} className={styles.invite}>
      <h3>{t('invites.scan', { name: group.name })}</h3>
      <QRCodeSVG value={link} marginSize={4} title={t('group.inviteQr')} />
      <p className={styles.code}>{formatInviteCode(invite.code)}</p>
      <p className="secondary">
        {t('invites.detail', {
          server: location.origin,
          time: formatDateTime(invite.expiresAt),
        })}
      </p>
      <div className="row">
        {document.fullscreenEnabled && (
          <Button
            variant="secondary"
            icon={MaximizeIcon}
            label={t('invites.fullscreen')}
            onClick={toggleFullscreen}
          />
        )}
        <CopyButton label={t('invites.copyLink')} text={link} />
      </div>
    </div>
  );
}
