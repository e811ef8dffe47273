import type { StyleSpecification } from 'maplibre-gl';

/** From bottom to top. */
const LAYER_SLOTS = [
  'sea',
  'outlines',
  'online-tiles',
  'group-tiles',
  'tint',
  'grid',
  'objects',
  'history',
  'team',
  'draft',
] as const;
export type LayerSlot = (typeof LAYER_SLOTS)[number];

/**
 * Holds one hidden layer per slot. A layer is inserted below its slot, so the
 * drawing order does not depend on the mounting order.
 */
export const MAP_STYLE: StyleSpecification = {
  version: 8,
  sources: {},
  layers: LAYER_SLOTS.map((id) => ({
    id,
    type: 'background',
    layout: { visibility: 'none' },
  })),
};
