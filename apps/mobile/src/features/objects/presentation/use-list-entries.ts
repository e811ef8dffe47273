import { useMemo } from 'react';

import { useRoutesState } from '@/features/routes/presentation/routes-context';
import { useTracksState } from '@/features/tracks/presentation/tracks-context';

import { buildListEntries, type ListEntry } from '../domain/list-entries';
import { useObjectsState } from './objects-context';

export function useListEntries(): readonly ListEntry[] {
  const objectsById = useObjectsState((state) => state.objectsById);
  const routesById = useRoutesState((state) => state.routesById);
  const tracksById = useTracksState((state) => state.tracksById);

  return useMemo(
    () =>
      buildListEntries({
        objects: objectsById.values(),
        routes: routesById.values(),
        tracks: tracksById.values(),
      }),
    [objectsById, routesById, tracksById]
  );
}
