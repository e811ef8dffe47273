import { useMemo } from 'react';

import { useObjectsState } from '@/features/objects/presentation/objects-context';
import { useRoutesState } from '@/features/routes/presentation/routes-context';
import { useTracksState } from '@/features/tracks/presentation/tracks-context';

import type { ListedItem } from '../item-row';

export type StoredItem = ListedItem & { readonly id: string };

/** Returns every object, route and finished track, newest first. */
export function useStoredItems(): StoredItem[] {
  const objectsById = useObjectsState((state) => state.objectsById);
  const routesById = useRoutesState((state) => state.routesById);
  const tracksById = useTracksState((state) => state.tracksById);

  return useMemo(
    () =>
      [...objectsById.values(), ...routesById.values(), ...tracksById.values()]
        .map((item) => ({
          item,
          timeMs: Date.parse(
            'startedAt' in item ? item.startedAt : item.createdAt
          ),
        }))
        .sort((a, b) => b.timeMs - a.timeMs)
        .map(({ item }) => item),
    [objectsById, routesById, tracksById]
  );
}
