import { calculateAnchor, type LatLon } from '@northing/geo';
import type { MapObject, PositionReport } from '@northing/protocol';
import { useMemo } from 'react';

import { useGroupState } from '@/features/group/presentation/group-context';
import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { useMapScreenState } from './map-context';

export type SelectedItem = { readonly position: LatLon } & (
  | { readonly type: 'object'; readonly object: MapObject }
  | { readonly type: 'entity'; readonly report: PositionReport }
);

/** Resolves the selection, or returns `null` if its item is not on the map. */
export function useSelectedItem(): SelectedItem | null {
  const selection = useMapScreenState((state) => state.selection);
  const object = useObjectsState(({ objectsById }) =>
    selection?.type === 'object' ? objectsById.get(selection.id) : undefined
  );
  const report = useGroupState(({ reportsByEntityId }) =>
    selection?.type === 'entity'
      ? reportsByEntityId.get(selection.id)
      : undefined
  );
  const position = useMemo(() => object && calculateAnchor(object), [object]);

  if (report) return { type: 'entity', report, position: report };
  return object && position ? { type: 'object', object, position } : null;
}
