import { useNetworkState } from 'expo-network';
import { type ReactNode, useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type MapType, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapCanvasProps } from '../map-engine';
import {
  convertFromLatLng,
  convertToNativeCamera,
} from './convert-coordinates';
import { GoogleTint } from './google-shapes';
import { GoogleTiles } from './google-tiles';
import { unmountWhileCovered } from './unmount-while-covered';
import { useNativeCamera } from './use-native-camera';

const MAX_ZOOM = 20;

const MAP_TYPES: Record<MapCanvasProps['baseLayer'], MapType> = {
  terrain: 'terrain',
  satellite: 'hybrid',
  none: 'none',
};

const Tiles = unmountWhileCovered(GoogleTiles);
const Tint = unmountWhileCovered(GoogleTint);

export function GoogleMapCanvas(props: MapCanvasProps): ReactNode {
  const { tileOverlay, tintColor, onOnlineLoad } = props;
  const { isReady, mapViewRef, cameraHandlers } = useNativeCamera(props);
  const isIos = Platform.OS === 'ios';
  const { isInternetReachable } = useNetworkState();
  const [isLoaded, setIsLoaded] = useState(false);
  const baseLayer =
    tileOverlay && isInternetReachable === false ? 'none' : props.baseLayer;

  useEffect(() => {
    if (isLoaded && isInternetReachable) onOnlineLoad();
  }, [isLoaded, isInternetReachable, onOnlineLoad]);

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
      onMapLoaded={() => setIsLoaded(true)}
      onPress={({ nativeEvent: { action = 'press', coordinate } }) => {
        // Android also sends the map each press on a line or an area.
        if (action === 'press') props.onPress(convertFromLatLng(coordinate));
      }}
      // A place label consumes a press, which only Android can turn off.
      poiClickEnabled={false}
      onPoiClick={({ nativeEvent }) =>
        props.onPress(convertFromLatLng(nativeEvent.coordinate))
      }
      onLongPress={({ nativeEvent }) =>
        props.onLongPress(convertFromLatLng(nativeEvent.coordinate))
      }
      {...cameraHandlers}
    >
      {tileOverlay && <Tiles {...tileOverlay} />}
      {tintColor !== null && <Tint color={tintColor} />}
      {props.children}
    </MapView>
  );
}
