import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { useStore } from 'zustand';

import { Button } from '../../../core/components/button';
import { formatCount, t } from '../../../core/i18n/translate';
import { useAccount } from '../../account/presentation/account-context';
import styles from './connection-status.module.css';
import { useGroupSession, useSessionStatus } from './group-context';

export function ConnectionChip(): ReactNode {
  const { status } = useSessionStatus('connection');
  return (
    <span role="status" className={styles.chip} data-status={status}>
      {t(`connection.status.${status}`)}
    </span>
  );
}

/** Explains a connection that is not live, and counts the unsent edits. */
export function ConnectionNotice(): ReactNode {
  const session = useGroupSession();
  const { subscriptionActive, subscriptionEndsAt } = useAccount();
  const { status } = useSessionStatus('connection');
  const pendingCount = useStore(session.objects.pendingCountStore);
  const navigate = useNavigate();

  const pendingText = pendingCount > 0 && (
    <strong>{formatCount('connection.unsentCount', pendingCount)}</strong>
  );

  if (!subscriptionActive) {
    return (
      <div className={styles.notice}>
        <p>
          {t(
            subscriptionEndsAt === null
              ? 'subscription.missing'
              : 'subscription.expired'
          )}{' '}
          {pendingText}
        </p>
        <Button
          label={t('connection.subscription')}
          onClick={() => void navigate('/manage/subscription')}
        />
      </div>
    );
  }
  if (status === 'stale' || status === 'disconnected') {
    return (
      <div className={styles.notice}>
        <p>
          {t(
            `connection.detail.${status === 'stale' ? status : 'unreachable'}`
          )}{' '}
          {pendingText}
        </p>
        <Button
          variant="secondary"
          label={t('connection.retry')}
          onClick={() => session.retryConnection()}
        />
      </div>
    );
  }
  // A live server acknowledges a single edit faster than anyone can read.
  const isSending = pendingCount > (status === 'live' ? 1 : 0);
  return isSending && <p className={styles.notice}>{pendingText}</p>;
}
