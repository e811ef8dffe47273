import { useMemo, useState } from 'react';

import { useObjectsState } from '@/features/objects/presentation/objects-context';

import { createObjectIndexer } from '../../domain/object-index';
import {
  findVisibleObjects,
  type ObjectQuery,
  quantizeBounds,
  type VisibleObjects,
} from '../../domain/visible-objects';
import { useViewport } from './use-viewport';

export function useVisibleObjects({
  maxMarkerCount,
  excludedObject,
}: Pick<ObjectQuery, 'maxMarkerCount' | 'excludedObject'>): VisibleObjects {
  const objectsById = useObjectsState((state) => state.objectsById);
  const [buildIndex] = useState(createObjectIndexer);
  const index = useMemo(
    () => buildIndex(objectsById.values()),
    [buildIndex, objectsById]
  );
  const viewport = useViewport();
  const { zoom } = viewport;
  const { n, s, e, w } = quantizeBounds(viewport);

  return useMemo(
    () =>
      findVisibleObjects(index, {
        bounds: { n, s, e, w },
        zoom,
        maxMarkerCount,
        excludedObject,
      }),
    [index, n, s, e, w, zoom, maxMarkerCount, excludedObject]
  );
}
