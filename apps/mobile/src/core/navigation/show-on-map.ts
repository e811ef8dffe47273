import { router, useLocalSearchParams } from 'expo-router';
import { fromThrowable } from 'neverthrow';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

const mapSelectionSchema = z.object({
  type: z.enum(['object', 'entity']),
  id: z.string(),
});

/** What the map's bottom bar describes. An entity is a member or a tracker. */
export type MapSelection = Readonly<z.infer<typeof mapSelectionSchema>>;

const mapFocusSchema = z.object({
  bounds: z.record(z.enum(['n', 's', 'e', 'w']), z.number()),
  minZoom: z.number().optional(),
  selection: mapSelectionSchema.optional(),
});

export type MapFocus = Readonly<z.infer<typeof mapFocusSchema>>;

/** Returns to the map screen, which fits `bounds` and applies `selection`. */
export function showOnMap(focus: MapFocus): void {
  router.dismissTo({ pathname: '/', params: { focus: JSON.stringify(focus) } });
}

/** Calls `onFocus` once for each {@link showOnMap} request. */
export function useMapFocusRequests(onFocus: (focus: MapFocus) => void): void {
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const handleFocus = useEffectEvent(onFocus);

  useEffect(() => {
    if (focus === undefined) return;
    // A link can set the parameter, so an invalid value is ignored.
    const request = fromThrowable(() =>
      mapFocusSchema.parse(JSON.parse(focus))
    )();
    if (request.isOk()) handleFocus(request.value);
    router.setParams({ focus: undefined });
  }, [focus]);
}
