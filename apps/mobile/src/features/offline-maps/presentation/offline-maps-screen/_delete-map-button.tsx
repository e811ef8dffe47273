import { formatByteSize } from '@northing/formats';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';

import type { OfflineMap } from '../../domain/offline-map';
import { useOfflineMapsFeature } from '../offline-maps-context';

export function DeleteMapButton({
  map,
}: {
  readonly map: OfflineMap;
}): ReactNode {
  const { toasts } = useCore();
  const { deleteMap } = useOfflineMapsFeature();
  const [isConfirming, setIsConfirming] = useState(false);
  const values = { name: map.name, size: formatByteSize(map.sizeBytes) };

  return (
    <>
      <IconButton
        variant="square"
        icon={Trash}
        color="danger"
        label={t('offlineMaps.delete', values)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('offlineMaps.deleteTitle', values)}
          message={t('offlineMaps.deleteMessage', values)}
          confirmLabel={t('common.delete')}
          onConfirm={() => toasts.reportFailure(deleteMap(map))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
