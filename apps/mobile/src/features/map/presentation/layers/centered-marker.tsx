import { sizes } from '@northing/design';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MarkerProps } from '../../map-engine';
import { useMapFeature } from '../map-context';

/** Centres `children` on `position`, inside a full touch target. */
export function CenteredMarker({
  children,
  ...markerProps
}: Omit<MarkerProps, 'width' | 'height' | 'anchorY'>): ReactNode {
  const { Marker } = useMapFeature().engine;
  // A new element would redraw the native marker.
  const content = useMemo(
    () => <View style={styles.touchTarget}>{children}</View>,
    [children]
  );

  return (
    <Marker
      {...markerProps}
      width={sizes.touchTarget}
      height={sizes.touchTarget}
      anchorY={sizes.touchTarget / 2}
    >
      {content}
    </Marker>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
});
