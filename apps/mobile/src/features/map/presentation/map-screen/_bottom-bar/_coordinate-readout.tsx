import { typeScale } from '@northing/design';
import { formatCoordinate, type LatLon } from '@northing/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import type { TextVariant } from '@/core/theme/fonts';
import { useSetting } from '@/features/settings/presentation/settings-context';

/** The width of an MGRS reference or a decimal pair, in font sizes. */
const COORDINATE_WIDTH_EM = 11.2;

interface CoordinateReadoutProps {
  readonly caption: string;
  readonly position: LatLon;
  readonly isOld?: boolean;
}

/** Large text grows only as far as one line holds. Degrees and minutes may take two. */
export function CoordinateReadout({
  caption,
  position,
  isOld = false,
}: CoordinateReadoutProps): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const [width, setWidth] = useState(0);
  const maxFontSize = width / COORDINATE_WIDTH_EM;
  const getMaxFontScale = (variant: TextVariant): number =>
    Math.max(1, maxFontSize / typeScale[variant].fontSize);
  const isCompact =
    maxFontSize < typeScale.readout.fontSize ||
    coordFormat === 'degrees-minutes';
  const variant = isCompact ? 'heading' : 'readout';

  return (
    <View
      accessible
      style={styles.readout}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text
        variant="label"
        color={isOld ? 'warning' : 'secondaryText'}
        // A full caption is as wide as a compact coordinate.
        maxFontSizeMultiplier={getMaxFontScale('heading')}
        isTabular
      >
        {caption}
      </Text>
      <Text
        variant={variant}
        color={isOld ? 'secondaryText' : 'text'}
        maxFontSizeMultiplier={getMaxFontScale(variant)}
        isTabular
      >
        {preventAngleWrapping(formatCoordinate(position, coordFormat))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1 },
});
