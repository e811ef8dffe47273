import type { ReactNode } from 'react';

import { t } from '../i18n/translate';
import { Button } from './button';
import { Card } from './card';
import { ProgressBar } from './progress-bar';
import { Text } from './text';

interface ProgressCardProps {
  readonly title: string;
  readonly statusText: string;
  readonly percent: number;
  readonly isCancelling?: boolean;
  readonly onCancel: () => void;
}

/** Shows the progress of long work, and a button that cancels it. */
export function ProgressCard({
  title,
  statusText,
  percent,
  isCancelling,
  onCancel,
}: ProgressCardProps): ReactNode {
  return (
    <Card isPadded>
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <ProgressBar label={title} percent={percent} />
      <Text variant="secondary" color="secondaryText" isTabular>
        {statusText}
      </Text>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isPending={isCancelling}
        onPress={onCancel}
      />
    </Card>
  );
}
