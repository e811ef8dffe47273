import { formatInviteLink } from '@northing/client';
import { formatInviteCode, type Invite } from '@northing/protocol';
import { MaximizeIcon, PrinterIcon } from 'lucide-react';
import { QRCodeSVG } from 'qrcode.react';
import { type ReactNode, useRef } from 'react';

import { Button } from '../../../../core/components/button';
import { CopyButton } from '../../../../core/components/copy-button';
import { formatDateTime } from '../../../../core/i18n/format-time';
import { formatCount, t } from '../../../../core/i18n/translate';
import { useAccount } from '../../../account/presentation/account-context';
import { useEntitiesQuery } from '../../../group/presentation/group-context';
import styles from './invite-card.module.css';

export function InviteCard({ invite }: { readonly invite: Invite }): ReactNode {
  const { group } = useAccount();
  const members = useEntitiesQuery().data?.filter(
    ({ type }) => type === 'member'
  );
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
      <div>
        <h3>{t('invites.title', { name: group.name })}</h3>
        <p>{t('invites.instructions')}</p>
      </div>
      <QRCodeSVG value={link} marginSize={4} title={t('group.inviteQr')} />
      <p className={styles.code}>{formatInviteCode(invite.code)}</p>
      <p className="secondary">
        {t('invites.detail', {
          server: location.origin,
          time: formatDateTime(invite.expiresAt),
        })}
      </p>
      <div className={styles.actions}>
        {members && (
          <strong>{formatCount('invites.memberCount', members.length)}</strong>
        )}
        {document.fullscreenEnabled && (
          <Button
            variant="secondary"
            icon={MaximizeIcon}
            label={t('invites.fullscreen')}
            onClick={toggleFullscreen}
          />
        )}
        <Button
          variant="secondary"
          icon={PrinterIcon}
          label={t('invites.print')}
          onClick={() => window.print()}
        />
        <CopyButton showsLabel label={t('invites.copyLink')} text={link} />
      </div>
    </div>
  );
}
