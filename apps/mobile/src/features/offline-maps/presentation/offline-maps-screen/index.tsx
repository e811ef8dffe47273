import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card } from '@/core/components/card';
import { EmptyState } from '@/core/components/empty-state';
import { Notice } from '@/core/components/notice';
import { ScrollScreen } from '@/core/components/screen';
import { SectionLabel } from '@/core/components/section-label';
import { useCore } from '@/core/core-context';
import { formatCount, t } from '@/core/i18n/translate';
import { useResultMutation } from '@/core/server-calls/use-result-mutation';

import type { OfflineMap } from '../../domain/offline-map';
import {
  useOfflineMapsFeature,
  useOfflineMapsState,
} from '../offline-maps-context';
import { GroupMapCard } from './_group-map-card';
import { ImportProgress } from './_import-progress';
import { OfflineMapCard } from './_offline-map-card';
import { useGroupMapsQuery } from './_use-group-maps-query';

export function OfflineMapsScreen(): ReactNode {
  const { toasts } = useCore();
  const { pickAndImportArchive, downloadGroupMap } = useOfflineMapsFeature();
  const maps = useOfflineMapsState((state) => state.maps);
  const mapImport = useOfflineMapsState((state) => state.mapImport);
  const { data: groupMaps = [], isLoadingError, refetch } = useGroupMapsQuery();

  function onSuccess(map: OfflineMap | null): void {
    if (map) toasts.showMessage(t('offlineMaps.installed', { name: map.name }));
  }
  const addition = useResultMutation({ run: pickAndImportArchive, onSuccess });
  const download = useResultMutation({ run: downloadGroupMap, onSuccess });

  const addAction = { label: t('offlineMaps.add'), onPress: addition.submit };
  const downloadableMaps = groupMaps.filter(
    ({ id }) =>
      mapImport.status === 'idle' && maps.every((map) => map.id !== id)
  );
  const isEmpty = maps.length === 0 && downloadableMaps.length === 0;

  return (
    <ScrollScreen title={t('offlineMaps.title')}>
      {mapImport.status !== 'idle' ? (
        <ImportProgress mapImport={mapImport} />
      ) : isEmpty ? (
        <EmptyState
          icon={MapIcon}
          title={t('offlineMaps.empty.title')}
          message={t('offlineMaps.empty.message')}
          action={addAction}
        />
      ) : (
        <Button icon={Plus} {...addAction} />
      )}
      {downloadableMaps.length > 0 && (
        <SectionLabel text={t('offlineMaps.groupMaps')} />
      )}
      {downloadableMaps.map((map) => (
        <GroupMapCard key={map.id} map={map} onDownload={download.submit} />
      ))}
      {maps.length > 0 && (
        <SectionLabel text={formatCount('offlineMaps.count', maps.length)} />
      )}
      {maps.map((map) => (
        <OfflineMapCard key={map.id} map={map} />
      ))}
      {isLoadingError && (
        <Card>
          <Notice
            icon={CloudOff}
            color="secondaryText"
            message={t('offlineMaps.groupMapsUnavailable')}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
