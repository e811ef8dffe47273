import { useMemo, useState } from 'react';

import { useRoutesState } from '@/features/routes/presentation/routes-context';
import { useTracksState } from '@/features/tracks/presentation/tracks-context';

import { createEntryBuilder, type ListEntry } from '../domain/list-entries';
import { useObjectsState } from './objects-context';

export function useListEntries(): readonly ListEntry[] {
  const objectsById = useObjectsState((state) => state.objectsById);
  const routesById = useRoutesState((state) => state.routesById);
  const tracksById = useTracksState((state) => state.tracksById);
  const [buildEntries] = useState(createEntryBuilder);

  return useMemo(
    () =>
      buildEntries({
        objects: objectsById.values(),
        routes: routesById.values(),
        tracks: tracksById.values(),
      }),
    [buildEntries, objectsById, routesById, tracksById]
  );
}
