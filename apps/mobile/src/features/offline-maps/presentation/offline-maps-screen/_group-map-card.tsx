import { formatByteSize } from '@northing/formats';
import type { GroupMap } from '@northing/protocol';
import Download from 'lucide-react-native/icons/download';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { IconBadge } from '@/core/components/badge';
import { Card } from '@/core/components/card';
import { IconButton } from '@/core/components/icon-button';
import { ListRow } from '@/core/components/list-row';
import { t } from '@/core/i18n/translate';
import { useIsNarrowWindow } from '@/core/use-window-size';

interface GroupMapCardProps {
  readonly map: GroupMap;
  readonly onDownload: (map: GroupMap) => void;
}

export function GroupMapCard({
  map,
  onDownload,
}: GroupMapCardProps): ReactNode {
  const isNarrow = useIsNarrowWindow();

  return (
    <Card>
      <ListRow
        leading={!isNarrow && <IconBadge icon={Users} color="team" />}
        title={map.name}
        subtitle={t('offlineMaps.summary', {
          size: formatByteSize(map.sizeBytes),
          minZoom: map.minZoom,
          maxZoom: map.maxZoom,
        })}
        trailing={
          <IconButton
            variant="square"
            icon={Download}
            color="primary"
            label={t('offlineMaps.download', { name: map.name })}
            onPress={() => onDownload(map)}
          />
        }
      />
    </Card>
  );
}
