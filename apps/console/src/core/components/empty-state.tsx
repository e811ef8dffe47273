import type { UseQueryResult } from '@tanstack/react-query';
import { CloudOffIcon, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { t } from '../i18n/translate';
import { Badge } from './badge';
import { Button, Spinner } from './button';
import styles from './empty-state.module.css';

interface EmptyStateProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
  readonly children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <div className={styles.state}>
      <Badge fillColor="var(--color-fieldFill)" color="var(--color-primary)">
        <Icon />
      </Badge>
      <strong>{title}</strong>
      <p className="secondary">{message}</p>
      {children}
    </div>
  );
}

/** Shows the loading or the error state of a query that has no data. */
export function QueryFallback({
  query,
}: {
  readonly query: UseQueryResult;
}): ReactNode {
  if (query.error === null) {
    return (
      <div className={styles.state}>
        <Spinner />
        <p className="secondary">{t('common.loading')}</p>
      </div>
    );
  }
  return (
    <EmptyState
      icon={CloudOffIcon}
      title={t('common.loadFailed')}
      message={query.error.message}
    >
      <Button
        variant="secondary"
        label={t('common.retry')}
        onClick={() => void query.refetch()}
      />
    </EmptyState>
  );
}
