import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type MapType,
  PROVIDER_GOOGLE,
  UrlTile,
} from 'react-native-maps';

import type { MapCanvasProps, TileOverlay } from '../map-engine';
import {
  convertFromLatLng,
  convertToNativeCamera,
} from './convert-coordinates';
import { GoogleTint } from './google-shapes';
import { useNativeCamera } from './use-native-camera';

const MAX_ZOOM = 20;

const MAP_TYPES: Record<MapCanvasProps['baseLayer'], MapType> = {
  terrain: 'terrain',
  satellite: 'hybrid',
  none: 'none',
};

export function GoogleMapCanvas(props: MapCanvasProps): ReactNode {
  const { baseLayer, tileOverlay, tintColor } = props;
  const { isReady, mapViewRef, cameraHandlers } = useNativeCamera(props);
  const isIos = Platform.OS === 'ios';

  return (
    <MapView
      ref={mapViewRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={convertToNativeCamera(props.initialCamera)}
      // iOS becomes ready when it renders tiles, which `none` never does.
      mapType={isIos && !isReady ? 'standard' : MAP_TYPES[baseLayer]}
      // iOS cannot scale up the tiles of a lower zoom level.
      maxZoomLevel={isIos && tileOverlay ? tileOverlay.maxZoom : MAX_ZOOM}
      mapPadding={{ ...props.padding, left: 0, right: 0 }}
      // Line colours are chosen for light tiles.
      userInterfaceStyle="light"
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsCompass={false}
      showsMyLocationButton={false}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action === 'marker-press') return;
        props.onPress(convertFromLatLng(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) =>
        props.onLongPress(convertFromLatLng(nativeEvent.coordinate))
      }
      {...cameraHandlers}
    >
      {tileOverlay && (
        // iOS ignores changes to a mounted tile layer.
        <OfflineTiles
          key={tileOverlay.urlTemplate + tileOverlay.rowOrder}
          {...tileOverlay}
        />
      )}
      {tintColor !== null && <GoogleTint color={tintColor} />}
      {props.children}
    </MapView>
  );
}

/** `LocalTile` does not exist on iOS, and cannot scale tiles on Android. */
function OfflineTiles({
  urlTemplate,
  rowOrder,
  minZoom,
  maxZoom,
  tileSize,
}: TileOverlay): ReactNode {
  const androidProps = { minimumZ: minZoom, maximumNativeZ: maxZoom, tileSize };
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      flipY={rowOrder === 'tms'}
      {...(Platform.OS === 'android' && androidProps)}
    />
  );
}
