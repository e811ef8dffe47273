import { typeScale } from '@northing/design';
import { formatCoordinate, type LatLon } from '@northing/geo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/core/components/text';
import { preventAngleWrapping } from '@/core/i18n/prevent-angle-wrapping';
import { useSetting } from '@/features/settings/presentation/settings-context';

/** The width of the longest MGRS reference or decimal pair, in font sizes. */
const COORDINATE_WIDTH_EM = 12.2;

interface CoordinateReadoutProps {
  readonly caption: string;
  readonly position: LatLon;
  readonly isOld?: boolean;
}

/** The coordinate is as large as one line holds. Degrees and minutes may take two. */
export function CoordinateReadout({
  caption,
  position,
  isOld = false,
}: CoordinateReadoutProps): ReactNode {
  const coordFormat = useSetting('coordFormat');
  const [width, setWidth] = useState(0);
  const maxFontSize = Math.max(
    typeScale.heading.fontSize,
    width / COORDINATE_WIDTH_EM
  );
  const variant = coordFormat === 'degrees-minutes' ? 'heading' : 'readout';
  const fontSize = Math.min(
    typeScale[variant].fontSize,
    Math.floor(maxFontSize)
  );

  return (
    <View
      accessible
      style={styles.readout}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Text
        variant="label"
        color={isOld ? 'warning' : 'secondaryText'}
        // A full caption is as wide as a coordinate in the heading style.
        maxFontSizeMultiplier={maxFontSize / typeScale.heading.fontSize}
        isTabular
      >
        {caption}
      </Text>
      <Text
        variant={variant}
        color={isOld ? 'secondaryText' : 'text'}
        maxFontSizeMultiplier={maxFontSize / fontSize}
        style={{ fontSize }}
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
