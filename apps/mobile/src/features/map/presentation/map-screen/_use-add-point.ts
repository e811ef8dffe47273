import type { LatLon } from '@northing/geo';
import { impactAsync } from 'expo-haptics';

import { useCore } from '@/core/core-context';
import { t } from '@/core/i18n/translate';
import { useObjectsFeature } from '@/features/objects/presentation/objects-context';

import { useMapFeature } from '../map-context';

/** Returns a handler that stores a point, selects it and offers Undo. */
export function useAddPoint(): (position: LatLon) => Promise<void> {
  const { toasts } = useCore();
  const { addPoint, deleteObject } = useObjectsFeature();
  const { setSelection } = useMapFeature();

  return async (position) => {
    const result = await addPoint(position);
    result.match((point) => {
      void impactAsync();
      setSelection({ type: 'object', id: point.id });
      toasts.showMessage(t('objects.added', { name: point.name }), {
        label: t('common.undo'),
        onPress: () => toasts.reportFailure(deleteObject(point)),
      });
    }, toasts.showError);
  };
}
