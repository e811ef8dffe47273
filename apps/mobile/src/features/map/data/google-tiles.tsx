import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';

import type { TileOverlay } from '../map-engine';

/** `LocalTile` does not exist on iOS, and cannot scale tiles on Android. */
export function GoogleTiles({
  urlTemplate,
  rowOrder,
  maxZoom,
  tileSize,
}: TileOverlay): ReactNode {
  // With `minimumZ`, a lower zoom throws a NullPointerException on Android.
  const androidProps = {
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
