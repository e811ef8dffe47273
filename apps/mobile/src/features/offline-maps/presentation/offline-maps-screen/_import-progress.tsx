import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { ProgressBar } from '@/core/components/progress-bar';
import { Text } from '@/core/components/text';
import { t } from '@/core/i18n/translate';

import type { RunningImport } from '../../domain/offline-maps-store';
import { useOfflineMapsFeature } from '../offline-maps-context';

export function ImportProgress({
  mapImport,
}: {
  readonly mapImport: RunningImport;
}): ReactNode {
  const { cancelImport } = useOfflineMapsFeature();
  const { status, fileName, percent } = mapImport;

  return (
    <Card isPadded>
      <Text variant="heading" numberOfLines={2}>
        {fileName}
      </Text>
      <ProgressBar label={fileName} percent={percent} />
      <Text variant="secondary" color="secondaryText" isTabular>
        {t(`offlineMaps.${status}`, { percent })}
      </Text>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isPending={status === 'cancelling'}
        onPress={cancelImport}
      />
    </Card>
  );
}
