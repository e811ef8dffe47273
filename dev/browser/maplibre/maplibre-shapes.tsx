import { calculateDestination, densifyLine } from '@northing/geo';
import type {
  FillLayerSpecification,
  GeoJSONSource,
  LineLayerSpecification,
} from 'maplibre-gl';
import { type ReactNode, useEffect, useId } from 'react';

import type {
  AreaProps,
  CircleProps,
  LineProps,
} from '@/features/map/map-engine';

import { useMapLibreMap } from './maplibre-context';

const CIRCLE_STEP_DEG = 10;

type ShapeStyle =
  | Omit<FillLayerSpecification, 'id' | 'source'>
  | Omit<LineLayerSpecification, 'id' | 'source'>;

function useShapeLayer(
  { positions, onPress }: Pick<LineProps, 'positions' | 'onPress'>,
  style: ShapeStyle
): void {
  const map = useMapLibreMap();
  const id = useId();
  const styleJson = JSON.stringify(style);

  useEffect(() => {
    map.addSource(id, {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
    });
    map.addLayer({ ...JSON.parse(styleJson), id, source: id });
    return () => void map.removeLayer(id).removeSource(id);
  }, [map, id, styleJson]);

  useEffect(() => {
    if (onPress === undefined) return;
    const subscription = map.on('click', id, (event) => {
      event.preventDefault();
      onPress();
    });
    return subscription.unsubscribe;
  }, [map, id, onPress]);

  useEffect(() => {
    const coordinates = densifyLine(positions).map(({ lat, lon }) => [
      lon,
      lat,
    ]);
    void map
      .getSource<GeoJSONSource>(id)
      ?.setData(
        style.type === 'fill'
          ? { type: 'Polygon', coordinates: [coordinates] }
          : { type: 'LineString', coordinates }
      );
  });
}

export function MapLibreLine({
  positions,
  color,
  width,
  onPress,
}: LineProps): null {
  useShapeLayer(
    { positions, onPress },
    {
      type: 'line',
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': color, 'line-width': width },
    }
  );
  return null;
}

export function MapLibreCircle({
  center,
  radiusM,
  fillColor,
}: CircleProps): null {
  const outline = Array.from(
    { length: 360 / CIRCLE_STEP_DEG + 1 },
    (_, index) =>
      calculateDestination(center, {
        bearingDeg: index * CIRCLE_STEP_DEG,
        distanceM: radiusM,
      })
  );
  useShapeLayer(
    { positions: outline },
    { type: 'fill', paint: { 'fill-color': fillColor } }
  );
  return null;
}

export function MapLibreArea({
  positions,
  fillColor,
  onPress,
  ...lineProps
}: AreaProps): ReactNode {
  const outline = [...positions, ...positions.slice(0, 1)];
  useShapeLayer(
    { positions: outline, onPress },
    { type: 'fill', paint: { 'fill-color': fillColor } }
  );
  return <MapLibreLine positions={outline} {...lineProps} />;
}
