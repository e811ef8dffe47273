import type { MapMouseEvent } from 'maplibre-gl';

const CLICK_TOLERANCE_PX = 8;

/**
 * Returns the `id` property of the topmost feature that has one, in any
 * source. A marker handles its own clicks.
 */
export function findClickedId({
  target: map,
  point,
  originalEvent,
}: MapMouseEvent): string | undefined {
  if (originalEvent.target !== map.getCanvas()) return undefined;

  return map
    .queryRenderedFeatures([
      [point.x - CLICK_TOLERANCE_PX, point.y - CLICK_TOLERANCE_PX],
      [point.x + CLICK_TOLERANCE_PX, point.y + CLICK_TOLERANCE_PX],
    ])
    .find(({ properties }) => 'id' in properties)?.properties.id;
}
