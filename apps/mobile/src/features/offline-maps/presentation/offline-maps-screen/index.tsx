import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { EmptyState } from '@/core/components/empty-state';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { useCore } from '@/core/core-context';
import { formatCount, t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import {
  useOfflineMapsFeature,
  useOfflineMapsState,
} from '../offline-maps-context';
import { ImportProgress } from './_import-progress';
import { OfflineMapCard } from './_offline-map-card';

export function OfflineMapsScreen(): ReactNode {
  const { toasts } = useCore();
  const { pickAndImportArchive } = useOfflineMapsFeature();
  const maps = useOfflineMapsState((state) => state.maps);
  const mapImport = useOfflineMapsState((state) => state.mapImport);
  const { submit: addMap } = useResultMutation({
    run: pickAndImportArchive,
    onSuccess: (map) => {
      if (map)
        toasts.showMessage(t('offlineMaps.installed', { name: map.name }));
    },
  });
  const addAction = { label: t('offlineMaps.add'), onPress: addMap };

  if (maps.length === 0 && mapImport.status === 'idle') {
    return (
      <ScrollScreen title={t('offlineMaps.title')}>
        <EmptyState
          icon={MapIcon}
          title={t('offlineMaps.empty.title')}
          message={t('offlineMaps.empty.message')}
          action={addAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen title={t('offlineMaps.title')}>
      {mapImport.status === 'idle' ? (
        <Button icon={Plus} {...addAction} />
      ) : (
        <ImportProgress mapImport={mapImport} />
      )}
      {maps.length > 0 && (
        <SectionLabel text={formatCount('offlineMaps.count', maps.length)} />
      )}
      {maps.map((map) => (
        <OfflineMapCard key={map.id} map={map} />
      ))}
    </ScrollScreen>
  );
}
