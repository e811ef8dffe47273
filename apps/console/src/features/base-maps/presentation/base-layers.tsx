import { getGroupMapUrl } from '@northing/client';
import { NIGHT_MAP_TINT, palettes, SEA_COLOR } from '@northing/design';
import type { GroupMap } from '@northing/protocol';
import { useQuery } from '@tanstack/react-query';
import type { SourceSpecification } from 'maplibre-gl';
import { type ReactNode, useMemo } from 'react';

import {
  type LayerStyle,
  useColorLayer,
  useMapLayers,
} from '../../../core/map/use-map-layers';
import { useThemeName } from '../../../core/theme/use-theme';
import { getGoogleTileUrl, type GoogleSession } from '../data/google-map-tiles';
import { loadOutlines } from '../data/load-outlines';
import { useGoogleSessionQuery, useShownGroupMaps } from './base-map-queries';

const GOOGLE_MAX_ZOOM = 22;

/** Group maps, over Google's tiles, over Natural Earth's country outlines. */
export function BaseLayers(): ReactNode {
  const groupMaps = useShownGroupMaps();
  const { data: googleSession } = useGoogleSessionQuery();
  const { data: outlines } = useQuery({
    queryKey: ['outlines'],
    queryFn: loadOutlines,
    staleTime: Infinity,
    structuralSharing: false,
  });
  useColorLayer('sea', SEA_COLOR);
  useColorLayer('tint', useThemeName() === 'night' ? NIGHT_MAP_TINT : null);

  return (
    <>
      {outlines && <OutlineLayer source={outlines} />}
      {googleSession && <GoogleLayer session={googleSession} />}
      {groupMaps.toReversed().map((map) => (
        <GroupMapLayer key={map.id} map={map} />
      ))}
    </>
  );
}

function OutlineLayer({
  source,
}: {
  readonly source: SourceSpecification;
}): null {
  useMapLayers(source, { slot: 'outlines', buildLayers: buildOutlineLayers });
  return null;
}

function GoogleLayer({ session }: { readonly session: GoogleSession }): null {
  const source = useMemo<SourceSpecification>(
    () => ({
      type: 'raster',
      tiles: [getGoogleTileUrl(session)],
      tileSize: session.tileSize,
      maxzoom: GOOGLE_MAX_ZOOM,
    }),
    [session]
  );
  useMapLayers(source, {
    slot: 'online-tiles',
    buildLayers: buildRasterLayers,
  });
  return null;
}

function GroupMapLayer({ map }: { readonly map: GroupMap }): null {
  const source = useMemo<SourceSpecification>(() => {
    const { n, s, e, w } = map.bounds;
    return {
      type: 'raster',
      tiles: [`${getGroupMapUrl(location.origin, map.id)}/tiles/{z}/{x}/{y}`],
      tileSize: map.tileSize,
      scheme: map.rowOrder,
      minzoom: map.minZoom,
      maxzoom: map.maxZoom,
      // The bounds of a source cannot cross the antimeridian.
      bounds: w < e ? [w, s, e, n] : [-180, s, 180, n],
    };
  }, [map]);
  useMapLayers(source, { slot: 'group-tiles', buildLayers: buildRasterLayers });
  return null;
}

function buildOutlineLayers(): LayerStyle[] {
  const { background, stale } = palettes.light;
  return [
    { type: 'fill', paint: { 'fill-color': background } },
    { type: 'line', paint: { 'line-color': stale, 'line-opacity': 0.5 } },
  ];
}

function buildRasterLayers(): LayerStyle[] {
  return [{ type: 'raster' }];
}
