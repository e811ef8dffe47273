import { applyAlpha, sizes } from '@northing/design';
import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';

import { t } from '@/core/i18n/translate';
import {
  useFreshFix,
  useLocationState,
} from '@/features/location/presentation/location-context';

import { useMapFeature } from '../map-context';
import { useSheetPositionHandler } from '../use-active-sheet';
import { useMapPalette } from '../use-map-palette';
import { MARKER_Z_INDEX } from './marker-order';

// Both are drawn in a 44 by 44 box whose centre is the position.
const ARROW_PATH = 'M22 4 L34 35 L22 28.5 L10 35 Z';
const DOT_PATH = 'M22 12 a10 10 0 1 0 0.01 0 Z';

export function OwnPositionLayer(): ReactNode {
  const { Marker, Circle } = useMapFeature().engine;
  const { team, secondaryText, onAccent } = useMapPalette();
  const fix = useLocationState((state) => state.fix);
  const compassHeadingDeg = useLocationState((state) => state.headingDeg);
  const freshFix = useFreshFix();
  const pickPosition = useSheetPositionHandler();

  const headingDeg = freshFix && (compassHeadingDeg ?? freshFix.courseDeg);
  const color = freshFix ? team : secondaryText;
  const path = headingDeg === null ? DOT_PATH : ARROW_PATH;
  // A new element would redraw the native marker on every compass reading.
  const symbol = useMemo(
    () => (
      <Svg width={sizes.badge} height={sizes.badge} viewBox="0 0 44 44">
        <Path
          d={path}
          fill={color}
          stroke={onAccent}
          strokeWidth={3}
          strokeLinejoin="round"
        />
      </Svg>
    ),
    [path, color, onAccent]
  );
  if (fix === null) return null;

  return (
    <>
      {fix.accuracyM !== null && (
        <Circle
          center={fix}
          radiusM={fix.accuracyM}
          fillColor={applyAlpha(color, 0.2)}
        />
      )}
      <Marker
        position={fix}
        label={t('map.myPosition')}
        width={sizes.badge}
        height={sizes.badge}
        anchorY={sizes.badge / 2}
        zIndex={MARKER_Z_INDEX.ownPosition}
        rotationDeg={headingDeg ?? 0}
        onPress={
          pickPosition && freshFix ? () => pickPosition(freshFix) : undefined
        }
      >
        {symbol}
      </Marker>
    </>
  );
}
