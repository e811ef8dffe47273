import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { type MapMarker, Marker } from 'react-native-maps';

import type { MarkerProps } from '../map-engine';
import { convertFromLatLng, convertToLatLng } from './convert-coordinates';

/** Uses a child view, because iOS never loads a marker's `image` or `icon`. */
export function GoogleMarker({
  position,
  label,
  width,
  height,
  anchorY,
  zIndex,
  rotationDeg,
  onPress,
  onDragEnd,
  children,
}: MarkerProps): ReactNode {
  const markerRef = useRef<MapMarker>(null);

  // Android draws the child into a bitmap, and then stops tracking it.
  useEffect(() => markerRef.current?.redraw(), [children]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      coordinate={convertToLatLng(position)}
      anchor={{ x: 0.5, y: anchorY / height }}
      zIndex={zIndex}
      flat={rotationDeg !== undefined}
      rotation={rotationDeg ?? 0}
      // iOS centres the camera on any tappable marker that is pressed.
      tappable={onPress !== undefined || onDragEnd !== undefined}
      stopPropagation
      onPress={onPress}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(convertFromLatLng(nativeEvent.coordinate))
      }
    >
      <View collapsable={false} style={{ width, height }}>
        {children}
      </View>
    </Marker>
  );
}
