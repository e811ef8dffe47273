import { NIGHT_MAP_TINT, radius, spacing } from '@northing/design';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCore } from '../core-context';
import { usePalette, useThemeName } from '../theme/theme-context';
import type { QrPreviewProps } from './qr-camera';

/** Calls `onScan` for the first code only. */
export function Viewfinder({ onScan, onError }: QrPreviewProps): ReactNode {
  const { Preview } = useCore().qrCamera;
  const { fieldFill, primary } = usePalette();
  const isNight = useThemeName() === 'night';
  const hasScannedRef = useRef(false);

  function handleScan(text: string): void {
    if (hasScannedRef.current) return;
    hasScannedRef.current = true;
    onScan(text);
  }

  return (
    <View style={[styles.viewfinder, { backgroundColor: fieldFill }]}>
      <Preview onScan={handleScan} onError={onError} />
      {isNight && <View style={styles.nightTint} />}
      <View style={[styles.frame, { borderColor: primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  nightTint: {
    position: 'absolute',
    inset: 0,
    backgroundColor: NIGHT_MAP_TINT,
  },
  frame: {
    height: '36%',
    aspectRatio: 1,
    borderWidth: spacing.xs,
    borderRadius: radius.sheet,
  },
});
