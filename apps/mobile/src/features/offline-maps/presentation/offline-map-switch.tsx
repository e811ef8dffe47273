import { formatByteSize } from '@northing/formats';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { SwitchRow } from '@/core/components/switch-row';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';

import type { OfflineMap } from '../domain/offline-map';
import { useOfflineMapsFeature } from './offline-maps-context';

/** Describes `map`, and makes it the active map or switches it off. */
export function OfflineMapSwitch({
  map,
}: {
  readonly map: OfflineMap;
}): ReactNode {
  const { toasts } = useCore();
  const { saveMap } = useOfflineMapsFeature();
  const isNarrow = useIsNarrowWindow();

  return (
    <SwitchRow
      leading={
        !isNarrow && (
          <IconBadge
            icon={MapIcon}
            color={map.active ? 'primary' : 'secondaryText'}
          />
        )
      }
      title={map.name}
      subtitle={t('offlineMaps.summary', {
        size: formatByteSize(map.sizeBytes),
        minZoom: map.minZoom,
        maxZoom: map.maxZoom,
      })}
      isOn={map.active}
      onChange={(active) => toasts.reportFailure(saveMap({ ...map, active }))}
    />
  );
}
