import { type Palette, palettes } from '@northing/design';
import type { MapObject } from '@northing/protocol';
import type { Feature } from 'geojson';
import type { ExpressionSpecification } from 'maplibre-gl';

import { convertToGeometry } from '../../../core/map/convert-geometry';
import type { LayerStyle } from '../../../core/map/use-map-layers';

export function convertObject(object: MapObject): Feature {
  return {
    type: 'Feature',
    geometry: convertToGeometry(object),
    properties: { color: object.colour },
  };
}

export function buildShapeLayers(palette: Palette): LayerStyle[] {
  const color: ExpressionSpecification | string =
    palette === palettes.night ? palette.primary : ['get', 'color'];
  const layout = { 'line-join': 'round', 'line-cap': 'round' } as const;
  return [
    {
      type: 'fill',
      filter: ['==', ['geometry-type'], 'Polygon'],
      paint: { 'fill-color': color, 'fill-opacity': 0.14 },
    },
    {
      type: 'line',
      layout,
      paint: { 'line-color': palette.mapHalo, 'line-width': 6 },
    },
    { type: 'line', layout, paint: { 'line-color': color, 'line-width': 3 } },
    {
      type: 'circle',
      filter: ['==', ['geometry-type'], 'Point'],
      paint: {
        'circle-color': color,
        'circle-radius': 4,
        'circle-stroke-width': 1.5,
        'circle-stroke-color': palette.card,
      },
    },
  ];
}
