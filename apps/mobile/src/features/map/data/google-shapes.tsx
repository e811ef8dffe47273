import { densifyLine } from '@northing/geo';
import type { ReactNode } from 'react';
import { Circle, Polygon, Polyline } from 'react-native-maps';

import type { AreaProps, CircleProps, LineProps } from '../map-engine';
import { convertToLatLng } from './convert-coordinates';

/** Tiles are beneath every shape, and markers above. */
const Z_INDEX = { tint: 1, circle: 2, area: 3, line: 4 };

/** Google draws each edge the short way round, so the world takes three. */
const WORLD_SECTORS = [-180, -60, 60].map((west) => [
  { latitude: 85, longitude: west },
  { latitude: 85, longitude: west + 120 },
  { latitude: -85, longitude: west + 120 },
  { latitude: -85, longitude: west },
]);

interface PressProps {
  readonly tappable: boolean;
  readonly onPress: (event: { stopPropagation: () => void }) => void;
}

function buildPressProps(onPress: LineProps['onPress']): PressProps {
  return {
    tappable: onPress !== undefined,
    onPress: (event) => {
      // The event would bubble to the map, and on iOS it has no true coordinate.
      event.stopPropagation();
      onPress?.();
    },
  };
}

export function GoogleTint({ color }: { readonly color: string }): ReactNode {
  return WORLD_SECTORS.map((coordinates, index) => (
    <Polygon
      key={index}
      coordinates={coordinates}
      fillColor={color}
      strokeColor="transparent"
      zIndex={Z_INDEX.tint}
    />
  ));
}

export function GoogleLine({
  positions,
  color,
  width,
  onPress,
}: LineProps): ReactNode {
  // iOS ignores an update to empty coordinates and keeps the old line.
  if (positions.length < 2) return null;
  return (
    <Polyline
      coordinates={positions.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      geodesic
      zIndex={Z_INDEX.line}
      {...buildPressProps(onPress)}
    />
  );
}

export function GoogleCircle({
  center,
  radiusM,
  fillColor,
}: CircleProps): ReactNode {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor="transparent"
      zIndex={Z_INDEX.circle}
    />
  );
}

export function GoogleArea({
  positions,
  color,
  width,
  fillColor,
  onPress,
}: AreaProps): ReactNode {
  if (positions.length < 3) return null;
  // iOS ignores `geodesic` for a polygon.
  const ring = densifyLine([...positions, ...positions.slice(0, 1)]);
  return (
    <Polygon
      coordinates={ring.slice(0, -1).map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      fillColor={fillColor}
      zIndex={Z_INDEX.area}
      {...buildPressProps(onPress)}
    />
  );
}
