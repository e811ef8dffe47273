import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';

import { ProgressCard } from '@/core/components/progress-card';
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
  // A large map takes minutes, and iOS suspends the app when the screen locks.
  useKeepAwake('map-import', { suppressDeactivateWarnings: true });

  return (
    <ProgressCard
      title={fileName}
      statusText={t(`offlineMaps.${status}`, { percent })}
      percent={percent}
      isCancelling={status === 'cancelling'}
      onCancel={cancelImport}
    />
  );
}
