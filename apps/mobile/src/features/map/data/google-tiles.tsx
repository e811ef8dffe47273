import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';

import type { TileOverlay } from '../map-engine';

/** `LocalTile` does not exist on iOS, and cannot scale tiles on Android. */
export function GoogleTiles({
  urlTemplate,
  rowOrder,
  minZoom,
  maxZoom,
  tileSize,
}: TileOverlay): ReactNode {
  const androidProps = {
    minimumZ: minZoom,
    maximumNativeZ: maxZoom,
    tileSize,
    // Android ignores the `zIndex` of a polygon, and orders equal ones arbitrarily.
    zIndex: -1,
  };
  return (
    <UrlTile
      // iOS ignores changes to a mounted tile layer.
      key={urlTemplate + rowOrder}
      urlTemplate={urlTemplate}
      flipY={rowOrder === 'tms'}
      {...(Platform.OS === 'android' && androidProps)}
    />
  );
}
