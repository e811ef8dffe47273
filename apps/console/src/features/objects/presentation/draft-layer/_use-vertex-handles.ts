import { palettes, sizes } from '@northing/design';
import type { LatLon } from '@northing/geo';
import type { MapObject } from '@northing/protocol';
import type { MapLibreMap } from 'maplibre-gl';
import { useEffect, useRef } from 'react';
import {
  type GeoJSONStoreFeatures,
  type HexColor,
  TerraDraw,
  TerraDrawLineStringMode,
  TerraDrawPolygonMode,
  TerraDrawSelectMode,
} from 'terra-draw';
import { TerraDrawMapLibreGLAdapter } from 'terra-draw-maplibre-gl-adapter';

import { convertLngLat } from '../../../../core/map/convert-geometry';
import { useMap, useMapEvent } from '../../../../core/map/map-context';
import { useMapPalette } from '../../../../core/theme/use-theme';
import { commitShape } from '../../domain/draft';
import { useEditor } from '../editor-context';

/** Terra Draw refuses a coordinate with more decimals. */
const COORDINATE_PRECISION = 9;

type Shape = Pick<MapObject, 'id' | 'kind' | 'coords'>;

/** Shows Terra Draw's handles to move, insert and delete the vertices of `object`. */
export function useVertexHandles({
  id,
  kind,
  coords,
  colour,
}: MapObject): void {
  const map = useMap();
  const editor = useEditor();
  const palette = useMapPalette();
  const color = palette === palettes.night ? palette.primary : colour;
  const handlesRef = useRef<{ draw: TerraDraw; coords?: Shape['coords'] }>(
    null
  );

  // The double click that ends a drawing must not zoom the map.
  useMapEvent('dblclick', (event) => event.preventDefault());

  useEffect(() => {
    const draw = createTerraDraw(map, { color, fillColor: palette.card });
    handlesRef.current = { draw };

    function readCoords(): Shape['coords'] {
      const newCoords = convertFromFeature(draw.getSnapshotFeature(id));
      handlesRef.current = { draw, coords: newCoords };
      return newCoords;
    }
    draw.on('change', (ids, type, context) => {
      if (
        type === 'update' &&
        context?.target === 'geometry' &&
        ids.includes(id)
      ) {
        editor.updateFields({ coords: readCoords() });
      }
    });
    draw.on('finish', () =>
      editor.updateDraft((draft) => commitShape(draft, readCoords()))
    );
    draw.start();
    return () => draw.stop();
  }, [map, editor, id, color, palette]);

  useEffect(() => {
    // Replacing the feature during a drag would end that drag.
    if (handlesRef.current === null || handlesRef.current.coords === coords)
      return;
    const { draw } = handlesRef.current;
    handlesRef.current = { draw, coords };
    if (draw.hasFeature(id)) draw.removeFeatures([id]);
    const [validation] = draw.addFeatures([
      convertToFeature({ id, kind, coords }),
    ]);
    if (validation?.valid) draw.selectFeature(id);
  }, [map, id, kind, coords, color, palette]);
}

function createTerraDraw(
  map: MapLibreMap,
  colors: { color: string; fillColor: string }
): TerraDraw {
  const color: HexColor = `#${colors.color.slice(1)}`;
  const fillColor: HexColor = `#${colors.fillColor.slice(1)}`;
  const flags = {
    feature: {
      coordinates: {
        draggable: true,
        deletable: true,
        midpoints: { draggable: true },
      },
    },
  };

  return new TerraDraw({
    adapter: new TerraDrawMapLibreGLAdapter({
      map,
      coordinatePrecision: COORDINATE_PRECISION,
    }),
    modes: [
      new TerraDrawLineStringMode({ modeName: 'line' }),
      new TerraDrawPolygonMode({ modeName: 'area' }),
      new TerraDrawSelectMode({
        flags: { line: flags, area: flags },
        keyEvents: null,
        allowManualDeselection: false,
        pointerDistance: sizes.icon,
        styles: {
          // The draft's own layers draw the shape, also across the antimeridian.
          selectedLineStringOpacity: 0,
          selectedPolygonFillOpacity: 0,
          selectedPolygonOutlineOpacity: 0,
          selectionPointColor: fillColor,
          selectionPointWidth: 5,
          selectionPointOutlineColor: color,
          selectionPointOutlineWidth: 3,
          midPointColor: color,
          midPointWidth: 3,
          midPointOutlineColor: fillColor,
          midPointOutlineWidth: 1,
        },
      }),
    ],
  });
}

function convertToFeature({ id, kind, coords }: Shape): GeoJSONStoreFeatures {
  const path = coords.map(({ lat, lon }) =>
    [lon, lat].map((angleDeg) => Number(angleDeg.toFixed(COORDINATE_PRECISION)))
  );
  return {
    id,
    type: 'Feature',
    properties: { mode: kind },
    geometry:
      kind === 'area'
        ? { type: 'Polygon', coordinates: [[...path, ...path.slice(0, 1)]] }
        : { type: 'LineString', coordinates: path },
  };
}

function convertFromFeature(
  feature: GeoJSONStoreFeatures | undefined
): LatLon[] {
  const geometry = feature?.geometry;
  if (geometry === undefined || geometry.type === 'Point') {
    throw new Error('feature must be a LineString or a Polygon');
  }
  const path =
    geometry.type === 'Polygon'
      ? geometry.coordinates.flat().slice(0, -1)
      : geometry.coordinates;
  return path.map(([lng = NaN, lat = NaN]) => convertLngLat({ lng, lat }));
}
